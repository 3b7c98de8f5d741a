package router_test

import (
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func buildPreferenceListUpdate(field string, item any, itemCount int) testserver.Request {
	preferences := map[string]any{
		"pinnedMatters": []any{}, "abbreviations": []any{}, "daysOff": []any{},
		"defaultTaskId": nil, "dailyGoalMinutes": nil, "annualTargetMinutes": nil, "eveningReminderTime": nil,
	}
	preferences[field] = slices.Repeat([]any{item}, itemCount)
	body := map[string]any{"updateMask": []string{field}, "preferences": preferences}
	return testserver.Request{Method: http.MethodPatch, Path: "/preferences", Body: body}
}

func TestEachLimitAcceptsItsValueAndRefusesTheNext(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	buildBody := func(byteCount int) io.Reader {
		const document = `{"events":[]}`
		return strings.NewReader(document + strings.Repeat(" ", byteCount-len(document)))
	}
	cases := map[string]struct {
		limit          int
		expectedStatus int
		buildRequest   func(size int) testserver.Request
	}{
		"declared body bytes": {4 << 20, http.StatusRequestEntityTooLarge, func(size int) testserver.Request {
			// The client waits for the response to its headers, so the refusal cannot interrupt its upload.
			headers := map[string]string{"Expect": "100-continue"}
			return testserver.Request{Method: http.MethodPost, Path: "/activity", Headers: headers, Body: buildBody(size)}
		}},
		"chunked body bytes": {4 << 20, http.StatusRequestEntityTooLarge, func(size int) testserver.Request {
			return testserver.Request{Method: http.MethodPost, Path: "/activity", Body: io.MultiReader(buildBody(size))}
		}},
		"entry mutations": {100, http.StatusBadRequest, func(size int) testserver.Request {
			mutation := fixtures.BuildEntryMutation(t, api.EntryActionSave, 0, s.BuildExpense())
			return s.buildPush(slices.Repeat([]api.EntryMutation{mutation}, size)...)
		}},
		"timer mutations": {100, http.StatusBadRequest, func(size int) testserver.Request {
			return s.buildTimerSync(slices.Repeat([]api.TimerMutation{fixtures.BuildTimerMutation(0, s.BuildTimer())}, size)...)
		}},
		"activity events": {200, http.StatusBadRequest, buildActivityBatch},
		"pinned matters": {100, http.StatusBadRequest, func(size int) testserver.Request {
			return buildPreferenceListUpdate("pinnedMatters", api.PinnedMatter{}, size)
		}},
		"abbreviations": {500, http.StatusBadRequest, func(size int) testserver.Request {
			return buildPreferenceListUpdate("abbreviations", api.Abbreviation{Shortcut: "tc", Expansion: "Telephone call"}, size)
		}},
		"days off": {2000, http.StatusBadRequest, func(size int) testserver.Request {
			return buildPreferenceListUpdate("daysOff", "2027-01-04", size)
		}},
		"entry page size": {500, http.StatusBadRequest, func(size int) testserver.Request {
			return testserver.Request{Path: fmt.Sprintf("/entries?limit=%d", size)}
		}},
		"code page size": {5000, http.StatusBadRequest, func(size int) testserver.Request {
			return testserver.Request{Path: fmt.Sprintf("/codes?limit=%d", size)}
		}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Less(t, s.sendRequest(t, testCase.buildRequest(testCase.limit)).Status, http.StatusMultipleChoices)
			assert.Equal(t, testCase.expectedStatus, s.sendRequest(t, testCase.buildRequest(testCase.limit+1)).Status)
		})
	}
}

func TestRefusalNamesTheFieldAndItsLimit(t *testing.T) {
	t.Parallel()
	response := startSession(t).sendRequest(t, buildActivityBatch(201))

	assert.Contains(t, response.Body, "/events: maximum number of items is 200")
}

func TestATokenRequestIsLimitedTo16KiB(t *testing.T) {
	t.Parallel()
	body := strings.NewReader(strings.Repeat(" ", 16<<10+1))

	response := testserver.Start(t).SendRequest(t, testserver.Request{Method: http.MethodPost, Path: "/auth/token", Body: body})

	response.RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorReasonTooLarge)
}

func TestLargestBatchThatTheAppBuildsIsApplied(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	// JSON encodes a control character in six bytes, more than any other code point.
	const widestCharacter = "\x01"
	mutations := make([]api.EntryMutation, 50)
	for index := range mutations {
		mutations[index] = fixtures.BuildEntryMutation(t, api.EntryActionSave, 0, s.BuildExpense(func(entry *api.ExpenseEntryInput) {
			entry.Description = strings.Repeat(widestCharacter, 4000)
			for fieldIndex := range 30 {
				entry.UDF[fmt.Sprintf("field%d", fieldIndex)] = strings.Repeat(widestCharacter, 200)
			}
		}))
	}

	results := testserver.DecodeBody[api.EntryPushResults](t, s.sendRequest(t, s.buildPush(mutations...))).Results

	require.Len(t, results, 50)
	for _, result := range results {
		assert.True(t, result.IsApplied, result.Violations)
	}
}

func TestAChunkedHostedFormIsLimitedTo16KiB(t *testing.T) {
	t.Parallel()
	s := startSession(t)

	for _, path := range []string{testserver.BuildSignInPath(s.Firm.ID, nil), "/console/reset-password", createLinkPath(t, s)} {
		assert.Equal(t, http.StatusBadRequest, s.server.SendRequest(t, testserver.BuildChunkedForm(path, 16<<10)).Status, path)
		assert.Equal(t, http.StatusRequestEntityTooLarge, s.server.SendRequest(t, testserver.BuildChunkedForm(path, 16<<10+1)).Status, path)
	}
}
