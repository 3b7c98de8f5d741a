package auth_test

import (
	"strings"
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
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

const (
	officeIP = "192.0.2.1"
	homeIP   = "198.51.100.1"
)

type passwordFixture struct {
	db     *gorm.DB
	clock  *clocktest.Clock
	firmID string
}

func createPasswordFixture(t *testing.T) passwordFixture {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	return passwordFixture{db: db, clock: clocktest.New(fixtures.Now), firmID: fixtures.CreateFirm(t, db).ID}
}

func (f passwordFixture) createUser(t *testing.T) users.User {
	t.Helper()
	return fixtures.CreateUser(t, f.db, f.firmID, testserver.WithPassword(t))
}

// verifyPassword returns the refusal's reason. Each call uses a new verifier, like another replica.
func (f passwordFixture) verifyPassword(t *testing.T, email, password, clientIP string) api.ErrorReason {
	t.Helper()
	credentials := auth.Credentials{FirmID: f.firmID, Email: email, Password: password, ClientIP: clientIP}
	_, err := auth.NewPasswordVerifier(f.db, f.clock).VerifyCredentials(t.Context(), credentials)
	return apperror.GetReason(err)
}

func (f passwordFixture) failAttempts(t *testing.T, attemptCount int, email, clientIP string) {
	t.Helper()
	for range attemptCount {
		require.Equal(t, api.ErrorReasonUnauthorized, f.verifyPassword(t, email, "wrong", clientIP))
	}
}

func TestCredentialsOfAnotherFirmAreRefused(t *testing.T) {
	f := createPasswordFixture(t)
	otherUser := fixtures.CreateUser(t, f.db, fixtures.CreateFirm(t, f.db).ID, testserver.WithPassword(t))

	assert.Equal(t, api.ErrorReasonUnauthorized, f.verifyPassword(t, otherUser.Email, testserver.Password, officeIP))
}

func TestTenFailuresBlockAnAccountAtThatAddressForFifteenMinutes(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	f.failAttempts(t, 10, user.Email, officeIP)

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, user.Email, testserver.Password, officeIP))
	f.clock.Advance(15 * time.Minute)
	assert.Empty(t, f.verifyPassword(t, user.Email, testserver.Password, officeIP))
}

func TestEmailInAnotherLetterCaseSharesTheLimit(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	f.failAttempts(t, 10, strings.ToUpper(user.Email), officeIP)

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, user.Email, "wrong", officeIP))
}

func TestUnknownEmailIsLimitedLikeAnAccount(t *testing.T) {
	f := createPasswordFixture(t)

	f.failAttempts(t, 10, "unknown@firm.example", officeIP)

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, "unknown@firm.example", "wrong", officeIP))
}

func TestRetryingOneAccountPastEveryLimit(t *testing.T) {
	f := createPasswordFixture(t)
	user, colleague := f.createUser(t), f.createUser(t)

	for range 301 {
		f.verifyPassword(t, user.Email, "wrong", officeIP)
	}

	t.Run("does not block another account at that address", func(t *testing.T) {
		assert.Empty(t, f.verifyPassword(t, colleague.Email, testserver.Password, officeIP))
	})
	t.Run("does not block the account at another address", func(t *testing.T) {
		assert.Empty(t, f.verifyPassword(t, user.Email, testserver.Password, homeIP))
	})
}

func TestThirtyFailuresBlockAnAccountAtEveryAddress(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	for _, clientIP := range []string{"203.0.113.1", "203.0.113.2", "203.0.113.3"} {
		f.failAttempts(t, 10, user.Email, clientIP)
	}

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, user.Email, testserver.Password, homeIP))
}

func TestThreeHundredFailuresAcrossAccountsBlockOnlyThatAddress(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	for range 30 {
		f.failAttempts(t, 10, f.createUser(t).Email, officeIP)
	}

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, user.Email, testserver.Password, officeIP))
	assert.Empty(t, f.verifyPassword(t, user.Email, testserver.Password, homeIP))
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	for range 31 {
		require.Empty(t, f.verifyPassword(t, user.Email, testserver.Password, officeIP))
	}
}

func TestTheSameEmailAtAnotherFirmHasItsOwnLimit(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)
	otherFirm := f
	otherFirm.firmID = fixtures.CreateFirm(t, f.db).ID
	fixtures.CreateUser(t, f.db, otherFirm.firmID, testserver.WithPassword(t), func(other *users.User) { other.Email = user.Email })

	f.failAttempts(t, 10, user.Email, officeIP)

	assert.Empty(t, otherFirm.verifyPassword(t, user.Email, testserver.Password, officeIP))
}

func TestAddressesInOneIPv6SubnetShareTheLimit(t *testing.T) {
	f := createPasswordFixture(t)
	user := f.createUser(t)

	f.failAttempts(t, 10, user.Email, "2001:db8::1")

	assert.Equal(t, api.ErrorReasonRateLimited, f.verifyPassword(t, user.Email, testserver.Password, "2001:db8::2"))
}
