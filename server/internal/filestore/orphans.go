package filestore

import (
	"context"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// A younger file may belong to an upload whose transaction has not committed yet.
const minOrphanAge = time.Hour

// RemoveOrphans deletes the stored files that the referenced_files view does not list.
func (s *Store) RemoveOrphans(ctx context.Context, db *gorm.DB) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return err
	}
	var referencedNames []string
	if err := db.WithContext(ctx).Table("referenced_files").Pluck("file_name", &referencedNames).Error; err != nil {
		return err
	}
	referenced := lo.Keyify(referencedNames)
	for _, entry := range entries {
		if lo.HasKey(referenced, entry.Name()) || !isStoredFileName(entry.Name()) {
			continue
		}
		if info, err := entry.Info(); err == nil && db.NowFunc().Sub(info.ModTime()) > minOrphanAge {
			s.Remove(entry.Name())
		}
	}
	return nil
}

// isStoredFileName protects unrelated files when UPLOAD_DIR is shared with something else.
func isStoredFileName(name string) bool {
	return uuid.Validate(strings.TrimSuffix(name, filepath.Ext(name))) == nil
}
