package users_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/users"
)

func buildUser(t *testing.T, password string) users.User {
	t.Helper()
	hash, err := users.HashPassword(password)
	require.NoError(t, err)
	return users.User{PasswordHash: &hash}
}

func TestOnlyTheExactPasswordMatches(t *testing.T) {
	user := buildUser(t, "twelve chars")

	assert.True(t, user.MatchesPassword("twelve chars"))
	assert.False(t, user.MatchesPassword("Twelve chars"))
}

func TestBytesAfterTheBcryptLimitAreNotIgnored(t *testing.T) {
	password := strings.Repeat("a", 72)

	assert.False(t, buildUser(t, password).MatchesPassword(password+"b"))
}

func TestUserWithoutPasswordDoesNotMatchAnEmptyOne(t *testing.T) {
	assert.False(t, users.User{}.MatchesPassword(""))
}

func TestHashPasswordRefusesLengthsOutsideTheLimits(t *testing.T) {
	for _, password := range []string{strings.Repeat("é", 11), strings.Repeat("é", 37)} {
		_, err := users.HashPassword(password)

		assert.Equal(t, api.ErrorReasonInvalidRequest, apperror.GetReason(err), password)
	}
}
