package firms_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/firms"
	"tenths/server/internal/testdb"
)

func TestGetFirmIgnoresCaseAndSurroundingWhitespace(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, firms.CreateFirm(t.Context(), db, new(firms.NewFirm("northgate", "Northgate Law LLP"))))

	firm, err := firms.GetFirm(t.Context(), db, " NorthGate ")

	require.NoError(t, err)
	assert.Equal(t, "Northgate Law LLP", firm.Name)
}

func TestUnknownOrMalformedIdentifierIsNotFound(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, firms.CreateFirm(t.Context(), db, new(firms.NewFirm("northgate", "Northgate Law LLP"))))

	for _, id := range []string{"southgate", "", "north%", "north\x00gate", "\xff"} {
		_, err := firms.GetFirm(t.Context(), db, id)

		assert.Equal(t, api.ErrorReasonNotFound, apperror.GetReason(err), "%q", id)
	}
}

func TestCreateFirmRefusesADuplicateIdentifier(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, firms.CreateFirm(t.Context(), db, new(firms.NewFirm("northgate", "First"))))

	err := firms.CreateFirm(t.Context(), db, new(firms.NewFirm("Northgate", "Second")))

	assert.Equal(t, api.ErrorReasonInvalidState, apperror.GetReason(err))
}

func TestCreateFirmRefusesAMalformedIdentifier(t *testing.T) {
	err := firms.CreateFirm(t.Context(), testdb.Open(t), new(firms.NewFirm("north gate", "Northgate")))

	assert.Equal(t, api.ErrorReasonInvalidRequest, apperror.GetReason(err))
}
