package parcel

import "github.com/google/uuid"

// Reference is the part of a package that a delivery request or a refusal lists.
type Reference struct {
	ID             uuid.UUID `json:"id"`
	TrackingNumber string    `json:"trackingNumber"`
	Description    string    `json:"description"`
	Origin         Origin    `json:"origin"`
	Mode           Mode      `json:"mode"`
	Status         Status    `json:"status"`
	WeightLb       *float64  `json:"weightLb"`
}

// ReferenceJSON is the SQL expression that encodes a row of packages as a Reference.
const ReferenceJSON = `json_build_object(
	'id', packages.id, 'trackingNumber', tracking_number, 'description', description,
	'origin', origin, 'mode', mode, 'status', packages.status, 'weightLb', weight_lb)`
