package imports

import (
	"bytes"
	"regexp"
	"slices"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// byteOrderMarks holds those of UTF-8, UTF-16LE and UTF-16BE.
var byteOrderMarks = [][]byte{{0xEF, 0xBB, 0xBF}, {0xFF, 0xFE}, {0xFE, 0xFF}}

// misdecodedWordPattern matches a word in which a UTF-8 accented letter (é as Ã©) or punctuation mark
// (’ as â€™) was decoded as Windows-1252. A closing quotation mark can follow a Portuguese Ã.
var misdecodedWordPattern = regexp.MustCompile(`\pL*(Ã[¡-º¼-¿„…†‡ˆ‰‘“–˜œšŸ]|â€\S)\pL*`)

// decodeText returns content as UTF-8, without a byte order mark. It refuses binary content and mixed encodings.
func decodeText(content []byte) ([]byte, error) {
	defaultEncoding := unicode.UTF8
	if isWindows1252(content) {
		defaultEncoding = charmap.Windows1252
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(defaultEncoding.NewDecoder()), content)
	if err != nil || bytes.IndexByte(text, 0) >= 0 {
		return nil, errUnreadable
	}
	if defaultEncoding == charmap.Windows1252 {
		if word := misdecodedWordPattern.Find(text); word != nil {
			return nil, apperror.New(api.ErrorReasonInvalidRequest,
				"The file mixes text encodings, which garbles words such as “%.40s”. Export it again as CSV UTF-8 or XLSX.", word)
		}
	}
	return text, nil
}

func isWindows1252(content []byte) bool {
	hasByteOrderMark := slices.ContainsFunc(byteOrderMarks, func(mark []byte) bool { return bytes.HasPrefix(content, mark) })
	return !hasByteOrderMark && !utf8.Valid(content)
}
