package settings_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/settings"
	"tenths/server/internal/testdb"
)

func createEditor(t *testing.T) (*settings.Editor, changes.Author, *fixtures.Publisher) {
	t.Helper()
	t.Parallel()
	db, publisher := testdb.Open(t), &fixtures.Publisher{}
	author := changes.Author{FirmID: fixtures.CreateFirm(t, db).ID, Actor: audit.Actor{Label: "Test"}}
	return settings.NewEditor(changes.NewCommitter(db, clocktest.New(fixtures.Now), publisher)), author, publisher
}

func buildField(index int) api.UDFDef {
	return api.UDFDef{Key: fmt.Sprint("field", index), Label: "Field", Type: api.UDFDefTypeText, AppliesTo: api.UDFDefAppliesToTime}
}

func TestAChangedSettingIsPublishedToTheFirm(t *testing.T) {
	editor, author, publisher := createEditor(t)

	require.NoError(t, editor.AddUDF(t.Context(), author, buildField(0)))

	assert.Equal(t, []events.Event{{FirmID: author.FirmID, Topic: "settings"}}, publisher.ListEvents())
}

func TestAFirmCanDefineThirtyFields(t *testing.T) {
	editor, author, _ := createEditor(t)
	for index := range 30 {
		require.NoError(t, editor.AddUDF(t.Context(), author, buildField(index)))
	}

	assert.ErrorContains(t, editor.AddUDF(t.Context(), author, buildField(30)), "A firm can have up to 30 fields.")
}
