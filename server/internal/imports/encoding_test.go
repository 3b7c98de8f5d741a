package imports_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"tenths/server/internal/codes"
	"tenths/server/internal/imports"
)

var encodingByName = map[string]encoding.Encoding{
	"UTF-8":            unicode.UTF8,
	"UTF-8 with a BOM": unicode.UTF8BOM,
	"UTF-16LE":         unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
	"UTF-16BE":         unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	"Windows-1252":     charmap.Windows1252,
}

func encodeText(t *testing.T, encodingName, text string) string {
	t.Helper()
	content, err := encodingByName[encodingName].NewEncoder().String(text)
	require.NoError(t, err)
	return content
}

func TestEncodingsGiveTheSameResultAsACleanFile(t *testing.T) {
	for name := range encodingByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []codes.Input{expectedMatter}, parseInputs(t, codes.TypeMatters, encodeText(t, name, cleanFile)))
		})
	}
}

func TestAnOnlyAccentedLetterAtTheEndOfRow5000IsDecoded(t *testing.T) {
	text := "Number,Name\n" + strings.Repeat("1,Estate of the late John Smith\n", 4998) + "2,Café"
	for name := range encodingByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Café", parseInputs(t, codes.TypeClients, encodeText(t, name, text))[4998].Name)
		})
	}
}

func TestWindows1252IsDecodedWhenItsFirstAccentedLettersAreAlsoValidUTF8(t *testing.T) {
	text := "Number,Name\n1,JOSÉ’S\n" + strings.Repeat("2,Estate of the late John Smith\n", 100) + "3,Müller\n"

	assert.Equal(t, "JOSÉ’S", parseInputs(t, codes.TypeClients, encodeText(t, "Windows-1252", text))[0].Name)
}

func TestAFileThatMixesUTF8AndWindows1252IsRefused(t *testing.T) {
	for name, expectedWord := range map[string]string{"Café": "CafÃ©", "ÖZIL": "Ã–ZIL", "O’Brien": "Oâ€™Brien"} {
		_, err := imports.ParseFile([]byte("Number,Name\n1,"+name+"\n2,M\xFCller\n"), codes.TypeClients, nil)

		assert.ErrorContains(t, err, "The file mixes text encodings, which garbles words such as “"+expectedWord+"”.")
	}
}

func TestAUnicodeFileIsNotCheckedForMixedEncodings(t *testing.T) {
	for _, name := range []string{"UTF-8", "UTF-16LE", "UTF-16BE"} {
		t.Run(name, func(t *testing.T) {
			content := encodeText(t, name, "Number,Name\n1,MARACANÃ–RJ\n")

			assert.Equal(t, "MARACANÃ–RJ", parseInputs(t, codes.TypeClients, content)[0].Name)
		})
	}
}

func TestPortugueseInWindows1252IsNotReportedAsMixedEncodings(t *testing.T) {
	content := encodeText(t, "Windows-1252", "Number,Name\n1,SÃO JOÃO “IRMÃ” «MAÇÃ»\n")

	assert.Equal(t, "SÃO JOÃO “IRMÃ” «MAÇÃ»", parseInputs(t, codes.TypeClients, content)[0].Name)
}
