package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/users"
)

type tokenFixture struct {
	db      *gorm.DB
	clock   *clocktest.Clock
	service *auth.TokenService
	user    users.User
}

func createTokenFixture(t *testing.T) tokenFixture {
	t.Helper()
	t.Parallel()
	db, clock := testdb.Open(t), clocktest.New(fixtures.Now)
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)
	return tokenFixture{db: db, clock: clock, service: auth.NewTokenService(db, clock, []byte("secret")), user: user}
}

func (f tokenFixture) issueToken(t *testing.T, user users.User) string {
	t.Helper()
	token, err := f.service.IssueToken(t.Context(), auth.AudienceApp, user)
	require.NoError(t, err)
	return token.Value
}

func (f tokenFixture) isAccepted(t *testing.T, token string) bool {
	t.Helper()
	_, err := f.service.Authenticate(t.Context(), auth.AudienceApp, token)
	if err != nil {
		require.Equal(t, api.ErrorReasonUnauthorized, apperror.GetReason(err), err)
	}
	return err == nil
}

func TestAppTokenExpiresAfterThirtyDays(t *testing.T) {
	f := createTokenFixture(t)
	token := f.issueToken(t, f.user)

	f.clock.Advance(30*24*time.Hour - time.Second)
	assert.True(t, f.isAccepted(t, token))
	f.clock.Advance(time.Second)
	assert.False(t, f.isAccepted(t, token))
}

func TestRevokeTokenKeepsTheUsersOtherSessions(t *testing.T) {
	f := createTokenFixture(t)
	firstToken, secondToken := f.issueToken(t, f.user), f.issueToken(t, f.user)
	principal, err := f.service.Authenticate(t.Context(), auth.AudienceApp, firstToken)
	require.NoError(t, err)

	require.NoError(t, f.service.RevokeToken(t.Context(), principal))

	assert.False(t, f.isAccepted(t, firstToken))
	assert.True(t, f.isAccepted(t, secondToken))
}

func TestRevokeUserTokensEndsEverySessionOfThatUserOnly(t *testing.T) {
	f := createTokenFixture(t)
	firstToken, secondToken := f.issueToken(t, f.user), f.issueToken(t, f.user)
	colleagueToken := f.issueToken(t, fixtures.CreateUser(t, f.db, f.user.FirmID))

	require.NoError(t, auth.RevokeUserTokens(t.Context(), f.db, f.user, f.clock.Now()))

	assert.False(t, f.isAccepted(t, firstToken))
	assert.False(t, f.isAccepted(t, secondToken))
	assert.True(t, f.isAccepted(t, colleagueToken))
}

func TestAuthenticateRunsOneQuery(t *testing.T) {
	f := createTokenFixture(t)
	token := f.issueToken(t, f.user)
	queryCount := 0
	require.NoError(t, f.db.Callback().Query().Register("count", func(*gorm.DB) { queryCount++ }))

	require.True(t, f.isAccepted(t, token))

	assert.Equal(t, 1, queryCount)
}

func TestDatabaseFailureIsNotReportedAsAnInvalidToken(t *testing.T) {
	f := createTokenFixture(t)
	token := f.issueToken(t, f.user)
	require.NoError(t, f.db.Exec("ALTER TABLE session_tokens RENAME TO unavailable").Error)

	_, err := f.service.Authenticate(t.Context(), auth.AudienceApp, token)

	assert.Equal(t, api.ErrorReasonInternal, apperror.GetReason(err))
}
