package apptest

import "swallowtail/server/internal/notification"

// ListNotifications returns the first page of c's notifications, newest first.
func (c *Client) ListNotifications() []notification.Notification {
	c.t.Helper()
	return DecodeItems[notification.Notification](c.Get("/notifications"))
}
