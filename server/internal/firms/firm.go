// Package firms holds each firm's identity, licence and settings.
package firms

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

var idPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,62}$`)

// Firm is a row of the firms table.
type Firm struct {
	ID                string
	Name              string
	LicenceActive     bool
	RequireEncryption bool
	RequirePIN        bool `gorm:"column:require_pin"`
	RoundingMinutes   int
	MinEntryHours     decimal.Decimal
	MaxDayHours       decimal.Decimal
	NarrativeRequired bool
	UDFDefs           []api.UDFDef `gorm:"column:udf_defs;serializer:json"`
	Currency          string
	TimeZone          string
	WorkingDays       []int `gorm:"serializer:json"`
	DailyGoalMinutes  int
	LockDate          *time.Time
	SyncEpoch         string
	CreatedAt         time.Time
	UpdatedAt         time.Time

	WeeklyReminderEnabled bool
	// SSOEnabled reports whether the operator has set an identity provider. PasswordsDisabled requires it.
	SSOEnabled        bool `gorm:"column:sso_enabled"`
	PasswordsDisabled bool
}

// NewFirm returns a licensed firm with the default settings.
func NewFirm(id, name string) Firm {
	return Firm{
		ID:                normalizeID(id),
		Name:              strings.TrimSpace(name),
		LicenceActive:     true,
		RoundingMinutes:   6,
		MinEntryHours:     decimal.RequireFromString("0.1"),
		MaxDayHours:       decimal.NewFromInt(24),
		NarrativeRequired: true,
		UDFDefs:           []api.UDFDef{},
		Currency:          "USD",
		TimeZone:          "UTC",
		WorkingDays:       []int{1, 2, 3, 4, 5},
		DailyGoalMinutes:  450,
		SyncEpoch:         uuid.NewString(),
	}
}

func normalizeID(id string) string {
	return strings.ToLower(strings.TrimSpace(id))
}

// LoadLocation returns the firm's time zone.
func (f Firm) LoadLocation() (*time.Location, error) {
	location, err := time.LoadLocation(f.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone of firm %s: %w", f.ID, err)
	}
	return location, nil
}

// CheckLicence returns a licence error unless the firm's licence is active.
func (f Firm) CheckLicence() error {
	if !f.LicenceActive {
		return apperror.New(api.ErrorReasonLicence, "firm %s has no active licence", f.ID)
	}
	return nil
}
