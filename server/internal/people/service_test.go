package people_test

import (
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/people"
	"tenths/server/internal/testdb"
	"tenths/server/internal/users"
)

const concurrentRequestCount = 6

type harness struct {
	db        *gorm.DB
	author    changes.Author
	publisher *fixtures.Publisher
	links     *passwordlinks.Service
	service   *people.Service
}

func newHarness(t *testing.T) harness {
	t.Helper()
	t.Parallel()
	db, clock, publisher := testdb.Open(t), clocktest.New(fixtures.Now), &fixtures.Publisher{}
	committer := changes.NewCommitter(db, clock, publisher)
	links := passwordlinks.NewService(db, clock, committer, url.URL{})
	author := changes.Author{FirmID: fixtures.CreateFirm(t, db).ID, Actor: audit.Actor{Label: "Test"}}
	return harness{db, author, publisher, links, people.NewService(clock, committer, links)}
}

// countReasons runs the requests at once, and counts their error reasons. A success has the empty reason.
func countReasons(request func(index int) error) map[api.ErrorReason]int {
	requestErrors := make([]error, concurrentRequestCount)
	var group sync.WaitGroup
	for index := range requestErrors {
		group.Go(func() { requestErrors[index] = request(index) })
	}
	group.Wait()
	countByReason := map[api.ErrorReason]int{}
	for _, err := range requestErrors {
		countByReason[apperror.GetReason(err)]++
	}
	return countByReason
}

func TestDeactivatingEveryAdministratorAtOnceLeavesOne(t *testing.T) {
	h := newHarness(t)
	administrators := make([]users.User, concurrentRequestCount)
	for index := range administrators {
		administrators[index] = fixtures.CreateUser(t, h.db, h.author.FirmID, func(user *users.User) {
			user.Role, user.PasswordHash = users.RoleAdministrator, new("hash")
		})
	}

	countByReason := countReasons(func(index int) error {
		return h.service.DeactivatePerson(t.Context(), h.author, administrators[index].ID)
	})

	assert.Equal(t, map[api.ErrorReason]int{"": 5, api.ErrorReasonInvalidState: 1}, countByReason)
}

func TestConcurrentUsesOfALinkSetOnePassword(t *testing.T) {
	h := newHarness(t)
	invitation, err := h.service.IssueLink(t.Context(), h.author, fixtures.CreateUser(t, h.db, h.author.FirmID).ID)
	require.NoError(t, err)
	_, token, _ := strings.Cut(invitation.Link.URL, "token=")

	countByReason := countReasons(func(int) error { return h.links.SetPassword(t.Context(), token, "correct horse battery") })

	assert.Equal(t, map[api.ErrorReason]int{"": 1, api.ErrorReasonNotFound: 5}, countByReason)
}

func TestSigningOutIsPublishedToThePersonsSockets(t *testing.T) {
	h := newHarness(t)
	user := fixtures.CreateUser(t, h.db, h.author.FirmID)

	require.NoError(t, h.service.SignOutPerson(t.Context(), h.author, user.ID))

	assert.Equal(t, []events.Event{{FirmID: user.FirmID, UserID: user.ID, Topic: events.TopicSessions}}, h.publisher.ListEvents())
}

func TestDeactivationIsPublishedToThePersonsSockets(t *testing.T) {
	h := newHarness(t)
	user := fixtures.CreateUser(t, h.db, h.author.FirmID)

	require.NoError(t, h.service.DeactivatePerson(t.Context(), h.author, user.ID))

	assert.Equal(t, []events.Event{{FirmID: user.FirmID, UserID: user.ID, Topic: events.TopicSessions}}, h.publisher.ListEvents())
}

func TestEachChangeOfAccessIsAudited(t *testing.T) {
	h := newHarness(t)
	user := fixtures.CreateUser(t, h.db, h.author.FirmID, func(user *users.User) { user.SSOSubject = new("subject-1") })

	_, err := h.service.IssueLink(t.Context(), h.author, user.ID)
	require.NoError(t, err)
	require.NoError(t, h.service.SignOutPerson(t.Context(), h.author, user.ID))
	require.NoError(t, h.service.UnlinkPerson(t.Context(), h.author, user.ID))
	require.NoError(t, h.service.DeactivatePerson(t.Context(), h.author, user.ID))
	require.NoError(t, h.service.ReactivatePerson(t.Context(), h.author, user.ID))

	var actions []string
	require.NoError(t, h.db.Table("audit_events").Order("id").Pluck("action", &actions).Error)
	assert.Equal(t, []string{"password_link_issued", "person_signed_out", "sso_account_unlinked", "person_deactivated", "person_reactivated"}, actions)
}

func TestAChangeIsRolledBackIfItsAuditEventFails(t *testing.T) {
	h := newHarness(t)
	user := fixtures.CreateUser(t, h.db, h.author.FirmID)
	require.NoError(t, h.db.Exec("ALTER TABLE audit_events ADD CONSTRAINT injected_failure CHECK (false)").Error)
	expectedRows := testdb.DumpRows(t, h.db)

	require.Error(t, h.service.DeactivatePerson(t.Context(), h.author, user.ID))

	assert.Equal(t, expectedRows, testdb.DumpRows(t, h.db))
}
