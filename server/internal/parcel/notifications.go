package parcel

import "swallowtail/server/internal/notification"

var warehouseNameByOrigin = map[Origin]string{OriginUSA: "Florida", OriginChina: "China"}

var labelByStatus = map[Status]string{
	StatusPreAlerted:     "Pre-alert added",
	StatusInTransit:      "On the way to Jamaica",
	StatusArrived:        "Arrived in Jamaica",
	StatusCustoms:        "At customs",
	StatusReady:          "Ready for pickup",
	StatusOutForDelivery: "Out for delivery",
	StatusDelivered:      "Delivered",
	StatusOnHold:         "On hold",
	StatusException:      "Needs attention",
}

// GetStatusLabel returns the package's status in the words that users see.
func (p *Package) GetStatusLabel() string {
	if p.Status == StatusReceived {
		return "At " + warehouseNameByOrigin[p.Origin] + " warehouse"
	}
	return labelByStatus[p.Status]
}

func buildStatusNotifications(subject eventSubject, note string) []notification.Draft {
	if subject.UserID == nil {
		return nil
	}
	if note == "" && subject.Status == StatusReady {
		note = "Collect it at " + subject.BranchName + ", or book a delivery."
	}
	drafts := []notification.Draft{buildStatusNotification(&subject.Package, note)}
	if subject.Status == StatusCustoms && subject.NeedsInvoice {
		drafts = append(drafts, buildInvoiceNotification(&subject.Package, "Upload the invoice so we can clear customs."))
	}
	return drafts
}

func buildStatusNotification(pkg *Package, detail string) notification.Draft {
	draft := buildNotification(pkg, pkg.GetStatusLabel(), detail)
	draft.Status = string(pkg.Status)
	return draft
}

func buildInvoiceNotification(pkg *Package, detail string) notification.Draft {
	return buildNotification(pkg, "Invoice needed", detail)
}

func buildNotification(pkg *Package, title, detail string) notification.Draft {
	body := pkg.GetLabel()
	if detail != "" {
		body += " · " + detail
	}
	return notification.Draft{UserID: *pkg.UserID, Kind: notification.KindStatus, Title: title, Body: body, PackageID: new(pkg.ID)}
}
