package rules

import (
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"tenths/server/api"
)

func (r *release) checkNarrative() *api.Violation {
	narrative := strings.TrimSpace(r.entry.Narrative)
	if narrative == "" && r.Firm.NarrativeRequired {
		return newViolation(api.ViolationReasonRequired)
	}
	minLength := r.guidelines.MinNarrativeLength
	if r.entry.Kind == KindTime && utf8.RuneCountInString(narrative) < minLength {
		return newDetailedViolation(api.ViolationReasonTooShort, strconv.Itoa(minLength))
	}
	normalizedNarrative := normalizeText(narrative)
	for _, phrase := range r.guidelines.ForbiddenPhrases {
		if containsWholeWords(normalizedNarrative, normalizeText(phrase)) {
			return newDetailedViolation(api.ViolationReasonForbiddenPhrase, phrase)
		}
	}
	return nil
}

// normalizeText removes differences of case, white space and apostrophe style.
func normalizeText(text string) string {
	text = strings.ReplaceAll(strings.ToLower(text), "’", "'")
	return strings.Join(strings.Fields(text), " ")
}

// containsWholeWords reports whether phrase occurs in text with no word character on either side.
func containsWholeWords(text, phrase string) bool {
	for index := range text {
		remainder, isMatch := strings.CutPrefix(text[index:], phrase)
		if !isMatch {
			continue
		}
		previous, _ := utf8.DecodeLastRuneInString(text[:index])
		next, _ := utf8.DecodeRuneInString(remainder)
		if !isWordCharacter(previous) && !isWordCharacter(next) {
			return true
		}
	}
	return false
}

func isWordCharacter(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark)
}
