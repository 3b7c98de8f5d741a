package billingpages

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/entries"
	"tenths/server/internal/review"
)

// formatKey returns the value of a row's checkbox, which parseKeys reads.
func formatKey(row review.Row) string {
	return fmt.Sprintf("%s:%s:%d", row.UserID, row.ID, row.ReleaseCount)
}

func parseKeys(values []string) ([]entries.Key, error) {
	keys := make([]entries.Key, len(values))
	for index, value := range values {
		userPart, rest, _ := strings.Cut(value, ":")
		entryPart, releasePart, _ := strings.Cut(rest, ":")
		userID, userErr := uuid.Parse(userPart)
		entryID, entryErr := uuid.Parse(entryPart)
		releaseNumber, releaseErr := strconv.ParseInt(releasePart, 10, 32)
		if err := errors.Join(userErr, entryErr, releaseErr); err != nil {
			return nil, apperror.New(api.ErrorReasonInvalidRequest, "parse entry key at index %d: %v", index, err)
		}
		keys[index] = entries.Key{UserID: userID, ID: entryID, ReleaseNumber: int(releaseNumber)}
	}
	return keys, nil
}
