package entries

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
	"tenths/server/internal/codes"
	"tenths/server/internal/cursor"
	"tenths/server/internal/rules"
)

// ListEntries returns one page of the user's entries in version order. params.Limit must not be nil:
// the router applies the OpenAPI file's default.
func (s *Service) ListEntries(ctx context.Context, principal auth.Principal, params api.ListEntriesParams) (api.EntryPage, error) {
	position, err := cursor.Decode[cursor.Position](principal.Firm.SyncEpoch, params.UpdatedSince)
	if err != nil {
		return api.EntryPage{}, err
	}
	limit := *params.Limit

	db := s.db.WithContext(ctx)
	entries, err := listEntries(db, principal.User.ID, params, position, limit+1)
	if err != nil {
		return api.EntryPage{}, err
	}
	hasMore := len(entries) > limit
	entries = entries[:min(len(entries), limit)]

	references := make([]rules.CodeIDs, len(entries))
	for index, entry := range entries {
		references[index] = entry.CodeIDs
	}
	lookup, err := codes.LoadLookup(db, principal.Firm.ID, references)
	if err != nil {
		return api.EntryPage{}, err
	}

	page := api.EntryPage{Entries: make([]api.Entry, len(entries)), HasMore: hasMore}
	for index, entry := range entries {
		if page.Entries[index], err = entry.toAPI(lookup); err != nil {
			return api.EntryPage{}, err
		}
		position = cursor.Position{Version: entry.Version, ID: entry.ID}
	}
	page.Cursor, err = cursor.Encode(principal.Firm.SyncEpoch, position)
	return page, err
}
