package apptest

import "github.com/google/uuid"

// BuildThreadPath returns the path of customer's support thread, followed by suffix.
func BuildThreadPath(customer *Client, suffix string) string {
	return "/support-threads/" + customer.User.ID.String() + suffix
}

// SendMessage sends a text message as c to the thread of customer, with overrides applied.
func (c *Client) SendMessage(customer *Client, overrides ...Fields) Response {
	c.t.Helper()
	message := MergeFields(Fields{"clientId": uuid.New(), "text": "Good morning"}, overrides)
	return c.PostMultipart(BuildThreadPath(customer, "/messages"), message)
}
