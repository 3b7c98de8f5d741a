package settings_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func TestSettingsIncludeEveryFirmField(t *testing.T) {
	server := testserver.Start(t)
	firm := fixtures.CreateFirm(t, server.DB, func(firm *firms.Firm) {
		firm.ID = "harrow"
		firm.RequirePIN = true
		firm.NarrativeRequired = false
		firm.UDFDefs = []api.UDFDef{{Key: "room", Label: "Room", Type: api.UDFDefTypeText, AppliesTo: api.UDFDefAppliesToTime}}
		firm.LockDate = new(time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC))
		firm.UpdatedAt = fixtures.Now
	})
	token := server.IssueToken(t, fixtures.CreateUser(t, server.DB, firm.ID))

	response := server.SendRequest(t, testserver.Request{Path: "/settings", Token: token})

	settings := testserver.DecodeBody[struct{ Firm json.RawMessage }](t, response)
	assert.JSONEq(t, `{
		"firmId": "harrow", "firmName": "Test Firm LLP", "licenceActive": true,
		"requireEncryption": false, "requirePin": true,
		"roundingMinutes": 6, "minEntryHours": "0.1", "maxDayHours": "24", "narrativeRequired": false,
		"udfDefs": [{"key": "room", "label": "Room", "type": "text", "required": false, "appliesTo": "time"}],
		"currency": "USD", "timeZone": "UTC", "workingDays": [1, 2, 3, 4, 5], "dailyGoalMinutes": 450,
		"lockDate": "2027-01-01", "updatedAt": "2027-01-22T10:00:00Z"
	}`, string(settings.Firm))
}

func TestSettingsIncludeTheSyncEpoch(t *testing.T) {
	server := testserver.Start(t)
	firm := fixtures.CreateFirm(t, server.DB)
	token := server.IssueToken(t, fixtures.CreateUser(t, server.DB, firm.ID))

	response := server.SendRequest(t, testserver.Request{Path: "/settings", Token: token})

	assert.Equal(t, firm.SyncEpoch, testserver.DecodeBody[api.Settings](t, response).SyncEpoch)
}
