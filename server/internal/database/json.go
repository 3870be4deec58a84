package database

import (
	"context"
	"reflect"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm/schema"
)

// jsonSerializer is GORM's `serializer:json` with a faster decoder, because decoding the JSON
// columns of a list page is the server's largest cost.
type jsonSerializer struct {
	schema.JSONSerializer
}

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

func (jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	target := field.ReflectValueOf(ctx, row)
	target.SetZero()
	if columnValue == nil {
		return nil
	}
	return json.Unmarshal(columnValue.([]byte), target.Addr().Interface())
}
