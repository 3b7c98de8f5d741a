package entries_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

// saveWithCreatedAt returns the creation time that the server stores.
func saveWithCreatedAt(t *testing.T, h *harness, baseVersion int64, entry api.TimeEntryInput, createdAt time.Time) time.Time {
	t.Helper()
	mutation := fixtures.BuildEntryMutation(t, saveAction, baseVersion, entry)
	mutation.CreatedAt = &createdAt
	h.pushMutations(mutation)
	return h.loadEntry(entry.ID).CreatedAt.UTC()
}

func TestANewEntryKeepsItsCreationTimeFromThePhone(t *testing.T) {
	h := newHarness(t)
	createdAt := fixtures.Now.Add(-time.Hour)

	assert.Equal(t, createdAt, saveWithCreatedAt(t, h, 0, h.BuildTimeEntry(), createdAt))
}

func TestAnImplausibleCreationTimeIsReplacedByTheServers(t *testing.T) {
	h := newHarness(t)

	for _, createdAt := range []time.Time{time.Unix(0, 0), fixtures.Now.Add(time.Hour)} {
		assert.Equal(t, fixtures.Now, saveWithCreatedAt(t, h, 0, h.BuildTimeEntry(), createdAt))
	}
}

func TestAnEditDoesNotChangeTheCreationTime(t *testing.T) {
	h := newHarness(t)
	entry, expected := h.BuildTimeEntry(), fixtures.Now.Add(-2*time.Hour)
	saveWithCreatedAt(t, h, 0, entry, expected)

	actual := saveWithCreatedAt(t, h, h.loadEntry(entry.ID).Version, entry, fixtures.Now.Add(-time.Hour))

	assert.Equal(t, expected, actual)
}

func TestACreationTimeCanHaveAnOffsetThatPostgreSQLRefuses(t *testing.T) {
	h := newHarness(t)
	expected := fixtures.Now.Add(-time.Hour)

	assert.Equal(t, expected, saveWithCreatedAt(t, h, 0, h.BuildTimeEntry(), expected.In(time.FixedZone("", 23*60*60))))
}
