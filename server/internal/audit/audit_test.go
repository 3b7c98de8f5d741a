package audit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/audit"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

func TestARecordedEventCannotBeChangedOrRemoved(t *testing.T) {
	db := testdb.Open(t)
	event := audit.Event{FirmID: fixtures.CreateFirm(t, db).ID, Actor: audit.Actor{Label: "Operator"}, Action: "licence_set"}
	require.NoError(t, audit.RecordEvent(db, event))

	for _, statement := range []string{"UPDATE audit_events SET action = 'other'", "DELETE FROM audit_events", "TRUNCATE audit_events"} {
		assert.ErrorContains(t, db.Exec(statement).Error, "append-only")
	}
}
