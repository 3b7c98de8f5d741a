package ratelimit_test

import (
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/ratelimit"
	"tenths/server/internal/testdb"
)

func newLimiter(t *testing.T) (*ratelimit.Limiter, *clocktest.Clock) {
	t.Helper()
	testClock := clocktest.New(fixtures.Now)
	return ratelimit.NewLimiter(testdb.Open(t), testClock), testClock
}

func buildLimit(key string, maxAttempts int) ratelimit.Limit {
	return ratelimit.Limit{Key: key, MaxAttempts: maxAttempts, Window: time.Minute}
}

func TestExhaustedLimitRefusesUntilItsWindowEnds(t *testing.T) {
	limiter, testClock := newLimiter(t)
	limit := buildLimit("key", 1)
	require.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))

	testClock.Advance(59 * time.Second)
	assert.Equal(t, api.ErrorReasonRateLimited, apperror.GetReason(limiter.ConsumeAttempt(t.Context(), limit)))
	testClock.Advance(time.Second)
	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))
}

func TestLaterAttemptDoesNotExtendTheWindow(t *testing.T) {
	limiter, testClock := newLimiter(t)
	limit := buildLimit("key", 2)
	for range 2 {
		require.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))
		testClock.Advance(30 * time.Second)
	}

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))
}

func TestDatabaseDoesNotHoldTheKey(t *testing.T) {
	db := testdb.Open(t)

	require.NoError(t, ratelimit.NewLimiter(db, clocktest.New(fixtures.Now)).ConsumeAttempt(t.Context(), buildLimit("ada@firm.example", 1)))

	assert.NotContains(t, strings.Join(testdb.DumpRows(t, db), "\n"), "ada@firm.example")
}

func TestRefusedAttemptCountsAgainstNoLimit(t *testing.T) {
	limiter, _ := newLimiter(t)
	unused, exhausted := buildLimit("unused", 1), buildLimit("exhausted", 0)
	require.Error(t, limiter.ConsumeAttempt(t.Context(), unused, exhausted))

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), unused))
}

func TestRefundedAttemptIsNotCounted(t *testing.T) {
	limiter, _ := newLimiter(t)
	limit := buildLimit("key", 1)
	require.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))

	require.NoError(t, limiter.RefundAttempt(t.Context(), limit))

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), limit))
}

func TestRefundAppliesOnlyToItsOwnKey(t *testing.T) {
	limiter, _ := newLimiter(t)
	refunded, exhausted := buildLimit("refunded", 1), buildLimit("exhausted", 1)
	require.NoError(t, limiter.ConsumeAttempt(t.Context(), refunded, exhausted))

	require.NoError(t, limiter.RefundAttempt(t.Context(), refunded))

	assert.Equal(t, api.ErrorReasonRateLimited, apperror.GetReason(limiter.ConsumeAttempt(t.Context(), exhausted)))
}

func TestConcurrentAttemptsOnTwoReplicasShareOneLimit(t *testing.T) {
	databaseURL := testdb.Create(t)
	var allowedCount atomic.Int32
	var group sync.WaitGroup

	for range 2 {
		limiter := ratelimit.NewLimiter(testdb.Connect(t, databaseURL), clocktest.New(fixtures.Now))
		for range 6 {
			group.Go(func() {
				if limiter.ConsumeAttempt(t.Context(), buildLimit("key", 5)) == nil {
					allowedCount.Add(1)
				}
			})
		}
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestAddressKeyGroupsOnlyIPv6BySubnet(t *testing.T) {
	assert.Equal(t, "192.0.2.7", ratelimit.FormatAddressKey("192.0.2.7"))
	assert.Equal(t, "192.0.2.7", ratelimit.FormatAddressKey("::ffff:192.0.2.7"))
	assert.Equal(t, "2001:db8:1:2::/64", ratelimit.FormatAddressKey("2001:db8:1:2:aaaa::1"))
}
