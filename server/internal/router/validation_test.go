package router_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

// extremeJSONValues are JSON literals that PostgreSQL, a decoder or an encoder might not accept.
var extremeJSONValues = []string{
	`null`, `""`, `"a\u0000b"`, `"\ud800"`, `"👩‍⚖️"`, `-1`, `1.5`, `2147483648`, `9223372036854775807`, `1e400`,
	`"1e999999999"`, `"2027-02-30"`, `"0000-01-01"`, `"0000-01-01T00:00:00+23:00"`, `"9999-12-31T23:59:59-23:00"`,
}

// scalarPropertyPattern matches a JSON property that is not an object or array, and captures its name and value.
var scalarPropertyPattern = regexp.MustCompile(`"(\w+)":("[^"]*"|[\w.]+)`)

func TestExtremeValueInAnyPropertyCausesNoServerError(t *testing.T) {
	t.Parallel()
	builderByName := map[string]requestBuilder{
		"time entry": func(t *testing.T, s session) testserver.Request {
			return s.buildRelease(t, s.BuildTimeEntry(func(entry *api.TimeEntryInput) {
				entry.DurationMinutes, entry.UDF["location"] = new(6), "Court"
			}))
		},
		"expense": func(t *testing.T, s session) testserver.Request { return s.buildRelease(t, s.BuildExpense()) },
		"timer": func(_ *testing.T, s session) testserver.Request {
			return s.buildTimerSync(fixtures.BuildTimerMutation(0, s.BuildTimer()))
		},
		"preferences": func(_ *testing.T, s session) testserver.Request {
			return buildPreferencesUpdate(api.PreferenceFieldPinnedMatters, func(preferences *api.Preferences) {
				labels := api.CodeLabels{MatterName: &s.Matter.Name}
				preferences.PinnedMatters = []api.PinnedMatter{{ClientID: s.Client.ID, MatterID: s.Matter.ID, Labels: labels}}
			})
		},
		"activity": func(*testing.T, session) testserver.Request { return buildActivityBatch(1) },
		"token":    func(*testing.T, session) testserver.Request { return testserver.BuildTokenRequest("code") },
	}
	for name, buildRequest := range builderByName {
		t.Run(name, func(t *testing.T) {
			s := startSession(t)
			for _, match := range scalarPropertyPattern.FindAllStringSubmatch(encodeJSON(t, buildRequest(t, s).Body), -1) {
				for _, value := range extremeJSONValues {
					response := s.sendRequest(t, replaceProperty(t, buildRequest(t, s), match[1], value))

					require.Less(t, response.Status, http.StatusInternalServerError, "%s = %s", match[1], value)
				}
			}
		})
	}
}

func replaceProperty(t *testing.T, request testserver.Request, name, value string) testserver.Request {
	t.Helper()
	prefix := `"` + name + `":`
	request.Body = strings.NewReader(scalarPropertyPattern.ReplaceAllStringFunc(encodeJSON(t, request.Body), func(property string) string {
		if strings.HasPrefix(property, prefix) {
			return prefix + value
		}
		return property
	}))
	return request
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	document, err := json.Marshal(value)
	require.NoError(t, err)
	return string(document)
}

func TestMalformedParameterIsRefused(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	prefixes := []string{
		"/codes?updatedSince=", "/codes?limit=", "/entries?updatedSince=", "/entries?limit=",
		"/entries?from=", "/entries?to=", "/entries?releasedFrom=", "/entries?status=",
	}
	for _, prefix := range prefixes {
		for _, value := range []string{"\x00", "\xff", "⚖️", "-1", "99999999999999999999", "2027-02-30"} {
			response := s.sendRequest(t, testserver.Request{Path: prefix + url.QueryEscape(value)})

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s%q", prefix, value)
		}
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	s := startSession(t)

	for _, body := range []string{"", "null", "[]", "{}", `{"mutations":`, strings.Repeat("[", 100_000)} {
		response := s.sendRequest(t, testserver.Request{Method: http.MethodPost, Path: "/entries/push", Body: strings.NewReader(body)})

		response.RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidRequest)
	}
}

func TestBodyOfAnotherMediaTypeIsRefused(t *testing.T) {
	t.Parallel()
	request := testserver.Request{Method: http.MethodPost, Path: "/activity", Body: url.Values{"events": {"[]"}}}

	startSession(t).sendRequest(t, request).RequireError(t, http.StatusUnsupportedMediaType, api.ErrorReasonUnsupportedMediaType)
}
