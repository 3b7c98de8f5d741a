package router_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

const confidentialText = "Confidential settlement terms"

// idPattern matches a UUID, or a cursor, which encodes one.
var idPattern = regexp.MustCompile(`[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|("cursor":")[^"]+`)

// recordIDs names the records that createRecords stores. The entry has version 1 and the timer 2.
type recordIDs struct{ entry, entryMutation, timer, timerMutation uuid.UUID }

func generateRecordIDs() recordIDs {
	return recordIDs{uuid.New(), uuid.New(), uuid.New(), uuid.New()}
}

func createRecords(t *testing.T, owner session) recordIDs {
	t.Helper()
	entry := owner.BuildTimeEntry(fixtures.WithNarrative(confidentialText))
	timer := owner.BuildTimer(func(timer *api.TimerInput) { timer.Note = confidentialText })
	entryMutation, timerMutation := fixtures.BuildEntryMutation(t, api.EntryActionSave, 0, entry), fixtures.BuildTimerMutation(0, timer)
	update := buildPreferencesUpdate(api.PreferenceFieldAbbreviations, func(preferences *api.Preferences) {
		preferences.Abbreviations = []api.Abbreviation{{Shortcut: "cst", Expansion: confidentialText}}
	})
	for _, request := range []testserver.Request{owner.buildPush(entryMutation), owner.buildTimerSync(timerMutation), update} {
		require.Contains(t, owner.sendRequest(t, request).Body, confidentialText)
	}
	return recordIDs{entry.ID, entryMutation.MutationID, timer.ID, timerMutation.MutationID}
}

func buildRecordRequests(t *testing.T, s session, ids recordIDs) map[string]testserver.Request {
	t.Helper()
	entry := s.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.ID = ids.entry })
	timer := s.BuildTimer(func(timer *api.TimerInput) { timer.ID = ids.timer })
	timerEntry := s.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.TimerID = &ids.timer })
	continuingTimer := s.BuildTimer(func(timer *api.TimerInput) { timer.ContinuedEntryID = &ids.entry })
	entryRetry := fixtures.BuildEntryMutation(t, api.EntryActionSave, 0, entry)
	timerRetry := fixtures.BuildTimerMutation(0, timer)
	entryRetry.MutationID, timerRetry.MutationID = ids.entryMutation, ids.timerMutation
	return map[string]testserver.Request{
		"save entry":            s.buildPush(fixtures.BuildEntryMutation(t, api.EntryActionSave, 1, entry)),
		"release entry":         s.buildPush(fixtures.BuildEntryMutation(t, api.EntryActionRelease, 1, entry)),
		"delete entry":          s.buildPush(fixtures.BuildEntryMutation(t, api.EntryActionDelete, 1, entry)),
		"repeat entry mutation": s.buildPush(entryRetry),
		"continue entry":        s.buildTimerSync(fixtures.BuildTimerMutation(0, continuingTimer)),
		"update timer":          s.buildTimerSync(fixtures.BuildTimerMutation(2, timer)),
		"repeat timer mutation": s.buildTimerSync(timerRetry),
		"stop timer":            s.buildRelease(t, timerEntry),
	}
}

// buildCodeRequests returns requests of s that reference every code of target.
func buildCodeRequests(t *testing.T, s session, target fixtures.Tenant) map[string]testserver.Request {
	t.Helper()
	return map[string]testserver.Request{
		"time entry": s.buildRelease(t, target.BuildTimeEntry(func(entry *api.TimeEntryInput) {
			entry.TaskID, entry.ActivityCodeID = &target.Task.ID, &target.ActivityCode.ID
		})),
		"expense": s.buildRelease(t, target.BuildExpense()),
		"timer": s.buildTimerSync(fixtures.BuildTimerMutation(0, target.BuildTimer(func(timer *api.TimerInput) {
			timer.TaskID, timer.ActivityCodeID = &target.Task.ID, &target.ActivityCode.ID
		}))),
		"pinned matter": buildPreferencesUpdate(api.PreferenceFieldPinnedMatters, func(preferences *api.Preferences) {
			preferences.PinnedMatters = []api.PinnedMatter{{ClientID: target.Client.ID, MatterID: target.Matter.ID}}
		}),
	}
}

// sendAsNewUser returns the response that a new user of s's firm gets, with every id masked.
func sendAsNewUser(t *testing.T, s session, request testserver.Request) string {
	t.Helper()
	response := s.createColleague(t).sendRequest(t, request)
	require.Equal(t, http.StatusOK, response.Status, response.Body)
	return idPattern.ReplaceAllString(response.Body, "${1}ID")
}

func dumpUserRows(t *testing.T, s session) []string {
	t.Helper()
	return slices.DeleteFunc(testdb.DumpRows(t, s.server.DB), func(row string) bool {
		return !strings.Contains(row, s.User.ID.String())
	})
}

func createOtherSessions(t *testing.T, owner session) map[string]session {
	t.Helper()
	return map[string]session{"same firm": owner.createColleague(t), "another firm": createSession(t, owner.server)}
}

func TestAnotherUsersRecordIsTreatedAsUnknown(t *testing.T) {
	t.Parallel()
	owner := startSession(t)
	ownerIDs := createRecords(t, owner)
	expectedRows := dumpUserRows(t, owner)

	for relation, other := range createOtherSessions(t, owner) {
		unknownIDRequests := buildRecordRequests(t, other, generateRecordIDs())
		for name, request := range buildRecordRequests(t, other, ownerIDs) {
			t.Run(name+" from "+relation, func(t *testing.T) {
				assert.JSONEq(t, sendAsNewUser(t, other, unknownIDRequests[name]), sendAsNewUser(t, other, request))
				assert.Equal(t, expectedRows, dumpUserRows(t, owner))
			})
		}
	}
}

func TestAnotherFirmsCodeIsTreatedAsUnknown(t *testing.T) {
	t.Parallel()
	owner := startSession(t)
	other := createSession(t, owner.server)
	var unknown fixtures.Tenant
	for _, id := range []*string{&unknown.Client.ID, &unknown.Matter.ID, &unknown.Task.ID, &unknown.ActivityCode.ID, &unknown.ExpenseCode.ID} {
		*id = uuid.NewString()
	}
	unknownIDRequests := buildCodeRequests(t, other, unknown)

	for name, request := range buildCodeRequests(t, other, owner.Tenant) {
		t.Run(name, func(t *testing.T) {
			assert.JSONEq(t, sendAsNewUser(t, other, unknownIDRequests[name]), sendAsNewUser(t, other, request))
		})
	}
}

func TestReadsOmitAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	owner := startSession(t)
	createRecords(t, owner)

	for relation, other := range createOtherSessions(t, owner) {
		timerPull := other.buildTimerSync([]api.TimerMutation{}...)
		for _, request := range []testserver.Request{{Path: "/entries"}, {Path: "/entries?status=draft"}, {Path: "/settings"}, timerPull} {
			assert.NotContains(t, sendAsNewUser(t, other, request), confidentialText, "%s from %s", request.Path, relation)
		}
	}
}

func TestCodeListOmitsAnotherFirmsCodes(t *testing.T) {
	t.Parallel()
	owner := startSession(t)
	other := createSession(t, owner.server)

	response := other.sendRequest(t, testserver.Request{Path: "/codes"})

	require.Equal(t, 5, testserver.DecodeBody[api.CodePage](t, response).TotalCount)
	for _, id := range []string{owner.Client.ID, owner.Matter.ID, owner.Task.ID, owner.ActivityCode.ID, owner.ExpenseCode.ID} {
		assert.NotContains(t, response.Body, id)
	}
}
