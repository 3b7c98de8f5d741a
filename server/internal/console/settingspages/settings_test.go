package settingspages_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/settings"
	"tenths/server/internal/testserver"
)

const (
	settingsPath = "/console/settings"
	newFieldPath = "/console/settings/new-field"
)

func pullSettings(t *testing.T, console testserver.TenantConsole) api.FirmSettings {
	t.Helper()
	request := testserver.Request{Path: "/settings", Token: console.Server.IssueToken(t, console.User)}
	firm := testserver.DecodeBody[api.Settings](t, console.Server.SendRequest(t, request)).Firm
	firm.UpdatedAt = time.Time{}
	return firm
}

func TestEverySettingReachesThePhone(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, settingsPath, url.Values{
		"firmName": {"Renamed LLP"}, "currency": {"gbp"}, "timeZone": {"Europe/London"}, "roundingMinutes": {"15"},
		"minEntryHours": {".25"}, "maxDayHours": {"16"}, "dailyGoal": {"6,5"}, "workingDays": {"7", "1"},
		"lockDate": {"2027-01-01"}, "requirePin": {"on"}, "requireEncryption": {"on"},
	})

	assert.Equal(t, api.FirmSettings{
		FirmID: console.Firm.ID, FirmName: "Renamed LLP", LicenceActive: true, Currency: "GBP", TimeZone: "Europe/London",
		RoundingMinutes: 15, MinEntryHours: "0.25", MaxDayHours: "16", DailyGoalMinutes: 390, WorkingDays: []int{1, 7},
		LockDate: new("2027-01-01"), RequirePIN: true, RequireEncryption: true, NarrativeRequired: false, UDFDefs: []api.UDFDef{},
	}, pullSettings(t, console))
}

func TestTheLockDateCanBeCleared(t *testing.T) {
	console := testserver.StartConsole(t)
	require.NoError(t, console.Server.DB.Table("firms").Where("id = ?", console.Firm.ID).Update("lock_date", "2027-01-01").Error)

	console.EditForm(t, settingsPath, url.Values{"lockDate": {""}})

	assert.Nil(t, pullSettings(t, console).LockDate)
}

func TestALockDateCountsTheDraftsThatCanNoLongerBeReleased(t *testing.T) {
	console := testserver.StartConsole(t)
	db := console.Server.DB
	for _, tenant := range []fixtures.Tenant{console.Tenant, fixtures.CreateTenant(t, db)} {
		tenant.PushEntry(t, db, api.EntryActionSave, tenant.BuildTimeEntry(fixtures.WithTime("2026-12-31", 60)))
		tenant.PushEntry(t, db, api.EntryActionSave, tenant.BuildTimeEntry(fixtures.WithTime("2027-01-01", 60)))
	}

	page := console.FollowRedirect(t, console.EditForm(t, settingsPath, url.Values{"lockDate": {"2027-01-01"}}))

	assert.Equal(t, []string{"1 draft dated before the lock date can’t be released. The Export page shows who has unreleased work."},
		page.ListTexts(t, ".notice-warning"))
}

func TestALockDateCountsTheDraftsOfADeactivatedUser(t *testing.T) {
	console := testserver.StartConsole(t)
	console.PushEntry(t, console.Server.DB, api.EntryActionSave, console.BuildTimeEntry(fixtures.WithTime("2026-12-31", 60)))
	require.NoError(t, console.Server.DB.Model(&console.User).Update("active", false).Error)

	page := console.FollowRedirect(t, console.EditForm(t, settingsPath, url.Values{"lockDate": {"2027-01-01"}}))

	assert.Contains(t, page.Body, "1 draft dated before the lock date")
}

func TestAnInvalidSettingIsMarkedAndKept(t *testing.T) {
	invalidValuesByField := url.Values{
		"firmName":        {""},
		"currency":        {"dollars", "ZZZ"},
		"timeZone":        {"", "Local", "Mars/Olympus"},
		"roundingMinutes": {"0", "61", "six"},
		"minEntryHours":   {"-1", "25"},
		"maxDayHours":     {"0", "24.01", "1e9"},
		"dailyGoal":       {"0", "25"},
		"lockDate":        {"31/12/2026"},
	}
	console := testserver.StartConsole(t)
	for field, values := range invalidValuesByField {
		for _, value := range values {
			response := console.EditForm(t, settingsPath, url.Values{field: {value}})

			assert.Equal(t, value, response.FindElements(t, "#"+field+"[aria-invalid]").AttrOr("value", "not marked"), field)
		}
	}
}

func TestAnAddedFieldReachesThePhone(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, newFieldPath, url.Values{
		"key": {"location"}, "label": {"Work location"}, "type": {"code"}, "options": {"Office\r\n\r\n Court\r\nOffice"}, "required": {"on"},
	})

	assert.Equal(t, []api.UDFDef{{
		Key: "location", Label: "Work location", Type: "code", AppliesTo: "both", Required: true, Options: &[]string{"Office", "Court"},
	}}, pullSettings(t, console).UDFDefs)
}

func TestTheChoicesOfAFieldCanBeChanged(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, newFieldPath, url.Values{"key": {"location"}, "label": {"Location"}, "type": {"code"}, "options": {"Home office"}})

	console.EditForm(t, "/console/settings/fields/location", url.Values{"options": {"Home\noffice"}})

	assert.Equal(t, &[]string{"Home", "office"}, pullSettings(t, console).UDFDefs[0].Options)
}

func TestRemovingAFieldKeepsTheOthers(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, newFieldPath, url.Values{"key": {"location"}, "label": {"Location"}})
	console.EditForm(t, newFieldPath, url.Values{"key": {"reference"}, "label": {"Reference"}})

	console.PostForm(t, "/console/settings/fields/location/remove", nil)

	assert.Equal(t, []string{"Reference"}, console.GetPage(t, "/console/settings/fields").ListTexts(t, ".row-link"))
}

func TestAnInvalidKeyIsExplained(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, newFieldPath, url.Values{"key": {"location"}, "label": {"Location"}})
	expectedMessageByKey := map[string]string{
		"1st":         "Start with a letter, then use only letters, digits, - and _.",
		"cost.centre": "Start with a letter, then use only letters, digits, - and _.",
		"location":    "Another field already has this key.",
	}
	for key, expectedMessage := range expectedMessageByKey {
		response := console.EditForm(t, newFieldPath, url.Values{"key": {key}, "label": {"Label"}})

		assert.Equal(t, []string{expectedMessage}, response.ListTexts(t, ".field-error"))
	}
}

func TestTheKeyPatternIsThatOfTheOpenAPIFile(t *testing.T) {
	spec, err := api.LoadSpec()

	require.NoError(t, err)
	assert.Equal(t, settings.UDFKeyPattern, spec.Components.Schemas["UdfDef"].Value.Properties["key"].Value.Pattern)
}

func TestANewFirmHasTheDocumentedDefaults(t *testing.T) {
	console := testserver.StartConsole(t)

	assert.Equal(t, url.Values{
		"firmName": {console.Firm.Name}, "timeZone": {"UTC"}, "currency": {"USD"}, "roundingMinutes": {"6"},
		"minEntryHours": {"0.1"}, "maxDayHours": {"24"}, "narrativeRequired": {"on"},
		"workingDays": {"1", "2", "3", "4", "5"}, "dailyGoal": {"7.5"}, "lockDate": {""},
	}, console.GetPage(t, settingsPath).ReadFormValues(t))
}

func TestTheKeyOfAFieldCannotBeChanged(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, newFieldPath, url.Values{"key": {"location"}, "label": {"Location"}})

	console.EditForm(t, "/console/settings/fields/location", url.Values{"key": {"office"}, "label": {"Office"}})

	assert.Equal(t, []api.UDFDef{{Key: "location", Label: "Office", Type: "text", AppliesTo: "both"}}, pullSettings(t, console).UDFDefs)
}

func TestTheRoundingUnitCanBeOneToSixtyMinutes(t *testing.T) {
	console := testserver.StartConsole(t)

	for _, minutes := range []string{"1", "60"} {
		assert.Equal(t, http.StatusSeeOther, console.EditForm(t, settingsPath, url.Values{"roundingMinutes": {minutes}}).Status, minutes)
	}
}

func TestALockDateDoesNotCountTheCorrectionOfARejection(t *testing.T) {
	console := testserver.StartConsole(t)
	db, entry := console.Server.DB, console.BuildTimeEntry(fixtures.WithTime("2026-12-31", 60))
	console.RejectEntries(t, db, console.ReleaseEntry(t, db, entry))
	console.PushEntry(t, db, api.EntryActionSave, entry)

	page := console.FollowRedirect(t, console.EditForm(t, settingsPath, url.Values{"lockDate": {"2027-01-01"}}))

	require.Equal(t, http.StatusOK, page.Status)
	assert.Empty(t, page.ListTexts(t, ".notice-warning"))
}

func TestAFieldWithTheLabelNoneIsSaved(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, newFieldPath, url.Values{"key": {"location"}, "label": {"none"}})

	assert.Len(t, pullSettings(t, console).UDFDefs, 1)
}
