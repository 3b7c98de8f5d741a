package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

func TestBatchesAreSearchedByNumberAndAuthor(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.PostForm(t, "/console/exports", nil)

	assert.Len(t, h.readTexts("/console/exports?search=batch+1+ada", "tbody tr"), 1)
	assert.Empty(t, h.readTexts("/console/exports?search=batch+2", "tbody tr"))
}

func TestOutstandingTimeIsSearchedByName(t *testing.T) {
	h := newHarness(t)
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2026-12-01", 30)))

	assert.Equal(t, []string{"Test User"}, h.readTexts("/console?search=USER", "tbody td:first-child strong"))
	assert.Empty(t, h.readTexts("/console?search=zebra", "tbody td:first-child strong"))
}
