package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/cursor"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func TestAPushReachesTheUsersSocketsOnEveryReplica(t *testing.T) {
	h := newHarness(t)
	replica := h.startReplica(t)
	localSocket, replicaSocket := openSocket(t, h.URL, h.token), openSocket(t, replica.URL, h.token)
	mutation := fixtures.BuildEntryMutation(t, api.EntryActionSave, 0, h.tenant.BuildTimeEntry())

	h.SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/entries/push", Token: h.token,
		Body: api.EntryPush{SyncEpoch: h.tenant.Firm.SyncEpoch, Mutations: []api.EntryMutation{mutation}},
	})

	assert.Equal(t, "entries", readTopic(t, localSocket))
	assert.Equal(t, "entries", readTopic(t, replicaSocket))
}

func TestAFirmEventReachesEveryUserOfTheFirm(t *testing.T) {
	h := newHarness(t)
	colleagueToken := h.IssueToken(t, fixtures.CreateUser(t, h.DB, h.tenant.Firm.ID))
	socket, colleagueSocket := openSocket(t, h.URL, h.token), openSocket(t, h.URL, colleagueToken)

	require.NoError(t, events.Notify(t.Context(), h.DB, events.Event{FirmID: h.tenant.Firm.ID, Topic: events.TopicCodes}))

	assert.Equal(t, "codes", readTopic(t, socket))
	assert.Equal(t, "codes", readTopic(t, colleagueSocket))
}

func TestASocketReceivesNoEventOfAnotherUserOrFirm(t *testing.T) {
	h := newHarness(t)
	colleague := fixtures.CreateUser(t, h.DB, h.tenant.Firm.ID)
	socket := openSocket(t, h.URL, h.token)

	require.NoError(t, events.Notify(t.Context(), h.DB,
		events.Event{FirmID: colleague.FirmID, UserID: colleague.ID, Topic: events.TopicEntries},
		events.Event{FirmID: "another-firm", Topic: events.TopicCodes},
		h.buildUserEvent(events.TopicTimers),
	))

	assert.Equal(t, "timers", readTopic(t, socket))
}

func (h *harness) disconnectListener(t *testing.T) {
	t.Helper()
	require.NoError(t, h.DB.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE "+listenerCondition).Error)
}

func TestAReconnectedListenerAnnouncesEveryTopic(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)

	h.disconnectListener(t)

	for _, expected := range []string{"settings", "codes", "entries", "timers"} {
		assert.Equal(t, expected, readTopic(t, socket))
	}
}

func TestAReconnectedListenerDeliversLaterEvents(t *testing.T) {
	const announcedTopicCount = 4
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)
	h.disconnectListener(t)
	for range announcedTopicCount {
		readTopic(t, socket)
	}

	require.NoError(t, events.Notify(t.Context(), h.DB, h.buildUserEvent(events.TopicEntries)))

	assert.Equal(t, "entries", readTopic(t, socket))
}

func TestASyncResetReachesOpenSockets(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)

	require.NoError(t, cursor.ResetSync(t.Context(), h.DB))

	assert.Equal(t, "settings", readTopic(t, socket))
}
