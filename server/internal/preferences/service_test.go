package preferences_test

import (
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/preferences"
	"tenths/server/internal/testdb"
	"tenths/server/internal/users"
)

type harness struct {
	t         *testing.T
	user      users.User
	publisher *fixtures.Publisher
	service   *preferences.Service
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	publisher := &fixtures.Publisher{}
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)
	return &harness{t: t, user: user, publisher: publisher, service: preferences.NewService(db, publisher)}
}

func (h *harness) updateField(field api.PreferenceField, values api.Preferences) error {
	update := api.PreferencesUpdate{UpdateMask: []api.PreferenceField{field}, Preferences: values}
	_, err := h.service.UpdatePreferences(h.t.Context(), h.user, update)
	return err
}

func (h *harness) getPreferences() api.Preferences {
	h.t.Helper()
	values, err := h.service.GetPreferences(h.t.Context(), h.user.ID)
	require.NoError(h.t, err)
	return values
}

func TestANewUserHasEmptyPreferences(t *testing.T) {
	expected := api.Preferences{PinnedMatters: []api.PinnedMatter{}, Abbreviations: []api.Abbreviation{}, DaysOff: []types.Date{}}

	assert.Equal(t, expected, newHarness(t).getPreferences())
}

func TestAnUpdateChangesOnlyTheMaskedField(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.updateField("dailyGoalMinutes", api.Preferences{DailyGoalMinutes: new(420)}))

	require.NoError(t, h.updateField("annualTargetMinutes", api.Preferences{DailyGoalMinutes: new(1), AnnualTargetMinutes: new(90_000)}))

	actual := h.getPreferences()
	assert.Equal(t, new(420), actual.DailyGoalMinutes)
	assert.Equal(t, new(90_000), actual.AnnualTargetMinutes)
}

func TestNullClearsAField(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.updateField("dailyGoalMinutes", api.Preferences{DailyGoalMinutes: new(420)}))

	require.NoError(t, h.updateField("dailyGoalMinutes", api.Preferences{}))

	assert.Nil(t, h.getPreferences().DailyGoalMinutes)
}

func TestANULCharacterIsAnInvalidRequest(t *testing.T) {
	values := api.Preferences{Abbreviations: []api.Abbreviation{{Shortcut: "tcw", Expansion: "\x00"}}}

	err := newHarness(t).updateField("abbreviations", values)

	assert.Equal(t, api.ErrorReasonInvalidRequest, apperror.GetReason(err))
}

func TestAnUpdateIsPublishedToTheUsersPhones(t *testing.T) {
	h := newHarness(t)

	require.NoError(t, h.updateField("dailyGoalMinutes", api.Preferences{}))

	assert.Equal(t, []events.Event{{FirmID: h.user.FirmID, UserID: h.user.ID, Topic: "settings"}}, h.publisher.ListEvents())
}
