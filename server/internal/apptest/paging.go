package apptest

import (
	"net/url"

	"github.com/samber/lo"

	"swallowtail/server/internal/database"
)

// ListAllPages follows the cursors of the list at path, one item a page, and returns every item.
func ListAllPages[Item any](client *Client, path string) []Item {
	client.t.Helper()
	listURL := lo.Must(url.Parse(path))
	query := listURL.Query()
	query.Set("limit", "1")
	var items []Item
	for {
		page := Decode[database.Page[Item]](client.Get(listURL.Path + "?" + query.Encode()))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query.Set("cursor", *page.NextCursor)
	}
}
