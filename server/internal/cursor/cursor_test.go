package cursor_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/cursor"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/mutations"
	"tenths/server/internal/testdb"
)

func TestDecodeReturnsTheEncodedState(t *testing.T) {
	expected := cursor.Position{Version: 7, ID: uuid.New()}
	encoded, err := cursor.Encode("epoch", expected)
	require.NoError(t, err)

	actual, err := cursor.Decode[cursor.Position]("epoch", &encoded)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestAMalformedCursorIsAnInvalidRequest(t *testing.T) {
	for _, encoded := range []string{"2027-01-22T10:00:00Z", "bm90IEpTT04"} {
		_, err := cursor.Decode[cursor.Position]("epoch", &encoded)

		assert.Equal(t, api.ErrorReasonInvalidRequest, apperror.GetReason(err))
	}
}

func TestResetSyncInvalidatesEarlierCursors(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	firm := fixtures.CreateFirm(t, db)
	encoded, err := cursor.Encode(firm.SyncEpoch, cursor.Position{})
	require.NoError(t, err)

	require.NoError(t, cursor.ResetSync(t.Context(), db))

	firm, err = firms.GetFirm(t.Context(), db, firm.ID)
	require.NoError(t, err)
	_, err = cursor.Decode[cursor.Position](firm.SyncEpoch, &encoded)
	assert.Equal(t, api.ErrorReasonSyncEpochChanged, apperror.GetReason(err))
}

func TestResetSyncSkipsTheVersionsThatARestoreLost(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)

	require.NoError(t, cursor.ResetSync(t.Context(), db))

	version, err := mutations.IncrementCounter(db, user.ID)
	require.NoError(t, err)
	assert.Greater(t, version, int64(1_000_000_000))
}
