package activity_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/activity"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

func TestARepeatedEventIsRecordedOnce(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)
	service := activity.NewService(db)
	first := api.ActivityEvent{ID: uuid.New(), Type: "app_opened", At: fixtures.Now}
	second := api.ActivityEvent{ID: uuid.New(), Type: "timer_started", At: fixtures.Now}
	require.NoError(t, service.RecordActivity(t.Context(), user, []api.ActivityEvent{first}))

	require.NoError(t, service.RecordActivity(t.Context(), user, []api.ActivityEvent{first, second, second}))

	var types []string
	require.NoError(t, db.Model(&activity.Event{}).Order("type").Pluck("type", &types).Error)
	assert.Equal(t, []string{"app_opened", "timer_started"}, types)
}

func TestAnEmptyBatchSucceeds(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)

	assert.NoError(t, activity.NewService(db).RecordActivity(t.Context(), user, nil))
}
