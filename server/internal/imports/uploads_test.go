package imports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/imports"
)

func TestSaveUploadDeletesOnlyExpiredUploads(t *testing.T) {
	h := newHarness(t)
	clock := clocktest.New(fixtures.Now)
	store := imports.NewUploadStore(h.db, clock)

	for _, fileName := range []string{"expired.csv", "recent.csv", "new.csv"} {
		_, err := store.SaveUpload(t.Context(), imports.Upload{
			FirmID: h.Firm.ID, CodeType: codes.TypeClients, FileName: fileName, Content: []byte("Number,Name"),
		})
		require.NoError(t, err)
		clock.Advance(30 * time.Minute)
	}

	var fileNames []string
	require.NoError(t, h.db.Model(&imports.Upload{}).Pluck("file_name", &fileNames).Error)
	assert.ElementsMatch(t, []string{"recent.csv", "new.csv"}, fileNames)
}
