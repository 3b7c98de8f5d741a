package seed

import (
	"encoding/json"
	"fmt"
)

// Login is the sign-in of one demo user.
type Login struct {
	FirmID      string
	Name        string
	Email       string
	Password    string
	Description string
}

// Logins is the content of dev/logins.json.
type Logins struct {
	Timekeeper         Login
	NewTimekeeper      Login
	Administrator      Login
	PINRequired        Login
	EncryptionRequired Login
	Unlicensed         Login
}

// ParseLogins decodes dev/logins.json.
func ParseLogins(document []byte) (Logins, error) {
	var logins Logins
	if err := json.Unmarshal(document, &logins); err != nil {
		return Logins{}, fmt.Errorf("decode logins: %w", err)
	}
	return logins, nil
}

// ListAll returns every login in display order.
func (l Logins) ListAll() []Login {
	return []Login{l.Timekeeper, l.NewTimekeeper, l.Administrator, l.PINRequired, l.EncryptionRequired, l.Unlicensed}
}
