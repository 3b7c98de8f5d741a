package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/users"
)

func TestExportListsUnreleasedWorkByMonth(t *testing.T) {
	h := newHarness(t)
	for _, date := range []string{"2026-03-02", "2026-11-30", "2026-12-01"} {
		h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime(date, 30)))
	}
	h.RejectEntries(t, h.db, h.ReleaseTime(t, h.db, fixtures.WithTime("2026-12-31", 60)))
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildExpense())

	assert.Equal(t, []string{
		"2 Mar 2026 to 30 Nov 2026: 2 drafts (1.0 h) from Test User",
		"1 Dec 2026 to 31 Dec 2026: 1 draft and 1 rejected entry (1.5 h in total) from Test User",
		"22 Jan 2027: 1 draft from Test User",
	}, h.readTexts("/console/exports", "#unreleased li"))
}

func TestUnreleasedWorkNamesAtMostThreePeople(t *testing.T) {
	h := newHarness(t)
	for _, name := range []string{"Dee", "Cy", "Bo", "Al"} {
		author := h.Tenant
		author.User = fixtures.CreateUser(t, h.db, h.Firm.ID, func(user *users.User) { user.Name = name })
		author.PushEntry(t, h.db, api.EntryActionSave, h.BuildExpense())
	}

	assert.Equal(t, []string{"22 Jan 2027: 4 drafts from Al, Bo, Cy and 1 other"}, h.readTexts("/console/exports", "#unreleased li"))
}

func TestUnreleasedWorkOmitsReleasesTombstonesAndOtherFirms(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	deleted := h.BuildTimeEntry()
	h.PushEntry(t, h.db, api.EntryActionSave, deleted)
	h.PushEntry(t, h.db, api.EntryActionDelete, deleted)
	other := fixtures.CreateTenant(t, h.db)
	other.PushEntry(t, h.db, api.EntryActionSave, other.BuildTimeEntry())

	assert.Empty(t, h.readTexts("/console/exports", "#unreleased"))
}

func TestUnreleasedWorkIncludesADeactivatedUser(t *testing.T) {
	h := newHarness(t)
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry())
	key := h.ReleaseTime(t, h.db)
	h.updateUser("active", false)
	h.RejectEntries(t, h.db, key)

	assert.Equal(t, []string{"22 Jan 2027: 1 draft and 1 rejected entry (2.0 h in total) from Test User (deactivated)"},
		h.readTexts("/console/exports", "#unreleased li"))
}
