package userinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/userinput"
)

func TestCompactIdentifier(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"AB12", "ab 12", "ab-1–2", "ＡＢ１２", "\ufeffAB\u200b12\r\n", "AB\x1d12"} {
		assert.Equal(t, "AB12", userinput.CompactIdentifier(text), "text %q", text)
	}
}

func TestSplitWords(t *testing.T) {
	t.Parallel()
	for search, expected := range map[string][]string{
		"  running   shoes ": {"running", "shoes"},
		"Brown, Keisha":      {"Brown", "Keisha"},
		"O'Connor":           {"O", "Connor"},
		"O’Connor":           {"O", "Connor"},
		"\u200b":             {},
	} {
		assert.Equal(t, expected, userinput.SplitWords(search), "search %q", search)
	}
}
