package parcel

// SQL over a row of packages, shared by list filters and dashboard counts so that they agree.
const (
	BookableSQL = `packages.status = 'ready_for_pickup'
		AND NOT EXISTS (SELECT FROM delivery_items WHERE package_id = packages.id AND active)`
	UnmatchedSQL      = `packages.user_id IS NULL AND packages.is_open`
	HeldSQL           = `packages.status IN ('on_hold', 'exception') AND packages.closed_at IS NULL`
	AwaitingReviewSQL = `packages.invoice_status = 'submitted' AND packages.closed_at IS NULL`
	// WaitingForManifestSQL leaves out held packages.
	WaitingForManifestSQL = `packages.status = 'received_warehouse' AND packages.manifest_id IS NULL`
	InvoiceUnapprovedSQL  = `packages.invoice_status <> 'approved' AND packages.closed_at IS NULL`
	// SuggestedOwnerIDsSQL selects the owners of pre-alerts and other boxes of the same number.
	SuggestedOwnerIDsSQL = `SELECT other.user_id FROM packages AS other
		WHERE other.tracking_number = packages.tracking_number AND other.is_open AND other.user_id IS NOT NULL`
)

var conditionByQueue = map[string]string{
	"needs_invoice":        "packages.needs_invoice",
	"invoice_unapproved":   InvoiceUnapprovedSQL,
	"bookable":             BookableSQL,
	"unmatched":            UnmatchedSQL,
	"held":                 HeldSQL,
	"waiting_for_manifest": WaitingForManifestSQL,
}
