package exports_test

import (
	"bytes"
	"encoding/csv"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/exports"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

type harness struct {
	fixtures.Tenant
	t       *testing.T
	db      *gorm.DB
	service *exports.Service
}

func newHarness(t *testing.T, overrides ...func(*firms.Firm)) harness {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	return harness{Tenant: fixtures.CreateTenant(t, db, overrides...), t: t, db: db, service: exports.NewService(db, clocktest.New(fixtures.Now))}
}

func (h harness) downloadFile(batch exports.Batch, format exports.Format) []byte {
	h.t.Helper()
	stored, err := h.service.GetBatch(h.t.Context(), batch.FirmID, int32(batch.Number))
	require.NoError(h.t, err)
	file, err := h.service.OpenFile(h.t.Context(), stored, format, audit.Actor{Label: "Billing"})
	require.NoError(h.t, err)
	var content bytes.Buffer
	require.NoError(h.t, file.WriteContent(&content))
	return content.Bytes()
}

// readCSV returns the records of batch's CSV file, starting with its header.
func (h harness) readCSV(batch exports.Batch) [][]string {
	h.t.Helper()
	content := bytes.TrimPrefix(h.downloadFile(batch, exports.FormatCSV), []byte("\uFEFF"))
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(h.t, err)
	return records
}

// exportColumns creates the next batch, and returns the columns of its CSV file that headers name.
func (h harness) exportColumns(headers ...string) [][]string {
	h.t.Helper()
	records := h.readCSV(h.CreateBatch(h.t, h.db))
	require.Subset(h.t, records[0], headers)
	rows := make([][]string, len(records)-1)
	for index, record := range records[1:] {
		for _, header := range headers {
			rows[index] = append(rows[index], record[slices.Index(records[0], header)])
		}
	}
	return rows
}
