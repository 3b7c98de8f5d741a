package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

type sessionToken struct {
	ID        uuid.UUID
	FirmID    string
	UserID    uuid.UUID
	Audience  Audience
	CreatedAt time.Time
	ExpiresAt time.Time
	RevokedAt *time.Time

	Firm firms.Firm
	User users.User
}

func insertToken(ctx context.Context, db *gorm.DB, token *sessionToken) error {
	if err := db.WithContext(ctx).Omit(clause.Associations).Create(token).Error; err != nil {
		return fmt.Errorf("insert session token for user %s: %w", token.UserID, err)
	}
	return nil
}

// loadPrincipal reads the token, its user and its firm in one query.
func loadPrincipal(ctx context.Context, db *gorm.DB, tokenID uuid.UUID) (Principal, error) {
	var token sessionToken
	err := db.WithContext(ctx).InnerJoins("Firm").InnerJoins("User").
		Where(`session_tokens.id = ? AND session_tokens.revoked_at IS NULL AND "User".active`, tokenID).
		Take(&token).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, errInvalidToken
	}
	if err != nil {
		return Principal{}, fmt.Errorf("load principal: %w", err)
	}
	return Principal{Firm: token.Firm, User: token.User, TokenID: token.ID}, nil
}

func selectUnrevokedTokens(ctx context.Context, db *gorm.DB, user users.User) *gorm.DB {
	return db.WithContext(ctx).Model(&sessionToken{}).
		Where("firm_id = ? AND user_id = ? AND revoked_at IS NULL", user.FirmID, user.ID)
}
