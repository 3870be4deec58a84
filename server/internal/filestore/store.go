// Package filestore keeps uploaded files on disk under random names.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"swallowtail/server/internal/apperror"
)

// Store is the upload directory.
type Store struct {
	directory string
}

// File is a stored upload.
type File struct {
	// FileName is the random name in the upload directory.
	FileName string
	MimeType string
}

// CommitFunc records file in the database, and returns the name of the file it replaces, or "".
type CommitFunc func(file File) (replacedFileName string, err error)

// New returns the store in directory, which it creates if needed.
func New(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIR: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save validates upload, syncs it to disk, calls commit and then removes the replaced file. In
// that order a crash can leave an orphan file, but never a row without its file.
func (s *Store) Save(upload Upload, accepted AcceptedTypes, commit CommitFunc) error {
	mimeType, err := validateUpload(upload, accepted)
	if err != nil {
		return err
	}
	file := File{FileName: uuid.NewString() + extensionByMimeType[mimeType], MimeType: mimeType}
	if err := s.writeFile(file.FileName, io.NewSectionReader(upload.Content, 0, upload.SizeBytes)); err != nil {
		s.Remove(file.FileName)
		return fmt.Errorf("write upload: %w", err)
	}
	replacedFileName, err := commit(file)
	// After any other error the commit may have succeeded, so both files are left to RemoveOrphans.
	if err == nil {
		s.Remove(replacedFileName)
	} else if apperror.IsRefusal(err) {
		s.Remove(file.FileName)
	}
	return err
}

// GetPath returns the path of a stored file.
func (s *Store) GetPath(fileName string) string {
	return filepath.Join(s.directory, fileName)
}

// Remove deletes stored files and ignores empty names. A failure is only logged, because
// RemoveOrphans tries again.
func (s *Store) Remove(fileNames ...string) {
	for _, fileName := range fileNames {
		if fileName == "" {
			continue
		}
		if err := os.Remove(s.GetPath(fileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			slog.Error("remove stored file", "error", err)
		}
	}
}

func (s *Store) writeFile(fileName string, content io.Reader) error {
	file, err := os.OpenFile(s.GetPath(fileName), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Sync(), file.Close(), s.syncDirectory())
}

func (s *Store) syncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
