package seed

import (
	"context"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

var udfDefs = []api.UDFDef{
	{
		Key: "location", Label: "Work location", Type: api.UDFDefTypeCode, AppliesTo: api.UDFDefAppliesToTime,
		Options: &[]string{"Office", "Home", "Court", "Client site"},
	},
	{
		Key: "costCentre", Label: "Cost centre", Type: api.UDFDefTypeCode, AppliesTo: api.UDFDefAppliesToExpense,
		Options: &[]string{"Litigation", "Corporate", "Real estate", "Employment"},
	},
	{Key: "clientReference", Label: "Client reference", Type: api.UDFDefTypeText, AppliesTo: api.UDFDefAppliesToBoth},
	{Key: "attendeeCount", Label: "Attendees", Type: api.UDFDefTypeNumber, AppliesTo: api.UDFDefAppliesToExpense},
}

func buildFirms(logins Logins) []firms.Firm {
	northgate := firms.NewFirm(logins.Timekeeper.FirmID, "Northgate Law LLP")
	northgate.UDFDefs = udfDefs

	pinFirm := firms.NewFirm(logins.PINRequired.FirmID, "Harrow & Finch LLP")
	pinFirm.RequirePIN = true

	encryptionFirm := firms.NewFirm(logins.EncryptionRequired.FirmID, "Sterling Vance LLP")
	encryptionFirm.RequirePIN = true
	encryptionFirm.RequireEncryption = true

	unlicensedFirm := firms.NewFirm(logins.Unlicensed.FirmID, "Oldfield Partners")
	unlicensedFirm.LicenceActive = false

	return []firms.Firm{northgate, pinFirm, encryptionFirm, unlicensedFirm}
}

func createFirms(ctx context.Context, tx *gorm.DB, logins Logins, now time.Time) error {
	for _, firm := range buildFirms(logins) {
		if err := firms.CreateFirm(ctx, tx, &firm); err != nil {
			return err
		}
		if err := createCodes(tx, firm.ID); err != nil {
			return err
		}
	}
	if err := createUsers(ctx, tx, logins); err != nil {
		return err
	}
	timekeeper, err := loadTimekeeper(ctx, tx, logins.Timekeeper)
	if err != nil {
		return err
	}
	return timekeeper.savePreferences(ctx, tx, now)
}

func createUsers(ctx context.Context, tx *gorm.DB, logins Logins) (err error) {
	// bcrypt is slow by design, and the logins share a password.
	hashesByPassword := map[string]string{}
	for _, login := range logins.ListAll() {
		if hashesByPassword[login.Password] == "" {
			if hashesByPassword[login.Password], err = users.HashPassword(login.Password); err != nil {
				return err
			}
		}
		user := users.NewUser(login.FirmID, login.Email, login.Name, users.RoleTimekeeper)
		user.PasswordHash = new(hashesByPassword[login.Password])
		if login == logins.Administrator {
			user.Role = users.RoleAdministrator
		}
		if err := users.CreateUser(ctx, tx, &user); err != nil {
			return err
		}
	}
	return nil
}
