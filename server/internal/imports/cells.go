package imports

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"tenths/server/internal/codes"
)

var (
	trueWords  = []string{"yes", "y", "true", "t", "1"}
	falseWords = []string{"no", "n", "false", "f", "0"}

	trueWordsByField = map[codes.Field][]string{
		codes.FieldOpen:     {"open", "o", "active"},
		codes.FieldBillable: {"billable"},
	}
	falseWordsByField = map[codes.Field][]string{
		codes.FieldOpen:     {"closed", "c", "inactive", "archived"},
		codes.FieldBillable: {"non-billable", "nonbillable", "non billable", "not billable"},
	}

	// Excel shows a number of 12 or more digits in this form, and saves it to CSV that way.
	shortenedNumberPattern  = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
	controlCharacterPattern = regexp.MustCompile(`\p{Cc}`)

	invisibleCharacterRemover = strings.NewReplacer("\uFEFF", "", "\u200B", "")
)

// normalizeCells collapses each cell's whitespace, and drops the empty cells that end the row.
func normalizeCells(cells []string) []string {
	length := 0
	for index, cell := range cells {
		cell = strings.Join(strings.Fields(invisibleCharacterRemover.Replace(norm.NFC.String(cell))), " ")
		// Systems export ="0017" so that Excel keeps the leading zeros.
		if text, isFormula := strings.CutPrefix(cell, `="`); isFormula && strings.HasSuffix(text, `"`) {
			cell = strings.TrimSuffix(text, `"`)
		}
		if cells[index] = cell; cell != "" {
			length = index + 1
		}
	}
	return cells[:length]
}

// rowParser converts rows to inputs, and collects the errors of their cells.
type rowParser struct {
	header  []string
	mapping Mapping
	errors  codes.InputErrors
}

func (p *rowParser) parseRow(row row) codes.Input {
	input := codes.Input{
		RowNumber:        row.number,
		ClientNumber:     p.parseKey(row, codes.FieldClientNumber),
		ClientName:       p.parseText(row, codes.FieldClientName),
		Number:           p.parseKey(row, codes.FieldNumber),
		Name:             p.parseText(row, codes.FieldName),
		IsOpen:           p.parseBoolean(row, codes.FieldOpen, "Open or Closed"),
		IsBillable:       p.parseBoolean(row, codes.FieldBillable, "Yes or No"),
		RequiresQuantity: p.parseBoolean(row, codes.FieldRequiresQuantity, "Yes or No"),
	}
	if p.mapping.hasField(codes.FieldAllowedTaskCodes) {
		input.AllowedTaskCodes = new(splitList(p.getCell(row.cells, codes.FieldAllowedTaskCodes)))
	}
	if p.mapping.hasField(codes.FieldUnitRate) {
		input.UnitRate = new(p.parseRateText(row))
	}
	return input
}

func (p *rowParser) getCell(cells []string, field codes.Field) string {
	if index, isMapped := p.mapping[field]; isMapped && index >= 0 && index < len(cells) {
		return cells[index]
	}
	return ""
}

func (p *rowParser) parseText(row row, field codes.Field) string {
	text := p.getCell(row.cells, field)
	p.errors.Add(row.number, field, describeInvalidCharacter(text))
	return text
}

// describeInvalidCharacter returns "" unless text has a control character, or the U+FFFD with which a
// decoder replaces an invalid byte.
func describeInvalidCharacter(text string) string {
	switch {
	case controlCharacterPattern.MatchString(text):
		return fmt.Sprintf("“%.40s” has an invisible control character. Type the value again.", controlCharacterPattern.ReplaceAllString(text, "□"))
	case strings.ContainsRune(text, utf8.RuneError):
		return fmt.Sprintf(
			"“%.40s” has garbled characters, as happens when a file mixes text encodings. Correct it, or export the file again as CSV UTF-8 or XLSX.",
			strings.ToValidUTF8(text, "\uFFFD"))
	}
	return ""
}

func (p *rowParser) parseKey(row row, field codes.Field) string {
	key := p.parseText(row, field)
	if !shortenedNumberPattern.MatchString(key) {
		return key
	}
	if storedKey := p.getCell(row.unformattedCells, field); storedKey != "" && !shortenedNumberPattern.MatchString(storedKey) {
		return storedKey
	}
	p.errors.Add(row.number, field, fmt.Sprintf("A spreadsheet has shortened the number to %.40s. Export it again as text.", key))
	return key
}

// parseRateText prefers a spreadsheet's stored number, because its format can show 0.655 as 0.66.
func (p *rowParser) parseRateText(row row) string {
	formatted, unformatted := p.getCell(row.cells, codes.FieldUnitRate), p.getCell(row.unformattedCells, codes.FieldUnitRate)
	storedNumber, err := parseStoredNumber(unformatted)
	isText := err != nil && strings.Contains(formatted, unformatted)
	if isText || unformatted == formatted {
		return formatted
	}
	if err != nil || !showsNumber(formatted, storedNumber) {
		p.errors.AddUnparsedCell(row.number, codes.FieldUnitRate, formatted, fmt.Sprintf(invalidRateMessage, formatted))
		return ""
	}
	return storedNumber.String()
}

// parseBoolean returns nil for an empty cell.
func (p *rowParser) parseBoolean(row row, field codes.Field, expectedWords string) *bool {
	cell := p.getCell(row.cells, field)
	switch word := strings.ToLower(cell); {
	case slices.Contains(trueWords, word) || slices.Contains(trueWordsByField[field], word):
		return new(true)
	case slices.Contains(falseWords, word) || slices.Contains(falseWordsByField[field], word):
		return new(false)
	case word != "":
		p.errors.AddUnparsedCell(row.number, field, cell, fmt.Sprintf("%.40s is “%.40s”. Use %s.", p.getCell(p.header, field), cell, expectedWords))
	}
	return nil
}

func splitList(cell string) []string {
	items := []string{}
	for item := range strings.FieldsFuncSeq(cell, func(character rune) bool { return strings.ContainsRune(",;|", character) }) {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}
