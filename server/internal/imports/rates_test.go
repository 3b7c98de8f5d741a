package imports_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/codes"
	"tenths/server/internal/imports"
)

func TestRatesAreReadInEitherNotation(t *testing.T) {
	cases := []struct{ rate, otherRate, expected string }{
		{"0,655", "", "0.655"},
		{"12,50 €", "", "12.5"},
		{"$1,250.00", "", "1250"},
		{"1.250,00", "", "1250"},
		{"1 250,50 EUR", "", "1250.5"},
		{"CHF 1’250.50", "", "1250.5"},
		{".5", "", "0.5"},
		{"1.25E+03", "", "1250"},
		{"1.125", "", "1.125"},
		{"1,250", "0,15", "1.25"},
		{"1,250", "0.15", "1250"},
		{"1.250", "0,15", "1250"},
	}
	for _, testCase := range cases {
		t.Run(testCase.rate+" beside "+testCase.otherRate, func(t *testing.T) {
			content := fmt.Sprintf("Code;Rate\nE1;%s\nE2;%s\n", testCase.rate, testCase.otherRate)

			assert.Equal(t, testCase.expected, *parseInputs(t, codes.TypeExpenseCodes, content)[0].UnitRate)
		})
	}
}

func TestAnAmbiguousRateIsRefused(t *testing.T) {
	file, err := imports.ParseFile([]byte("Code;Rate\nE1;1,250\n"), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “1,250” could mean 1250 or 1.25.")
}

func TestARateWhoseSymbolOrSpaceChangesItsValueIsRefused(t *testing.T) {
	for _, rate := range []string{"65.5¢", "65.5￠", "12€50", "12 50"} {
		file, err := imports.ParseFile([]byte("Code;Rate\nE1;"+rate+"\n"), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “"+rate+"” isn’t valid.")
	}
}

func TestANegativeRateIsRefused(t *testing.T) {
	file, err := imports.ParseFile([]byte("Code;Rate\nE1;-3\n"), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.EqualError(t, file.Errors, "Row 2: The unit rate “-3” isn’t valid. Use a positive figure such as 0.655.")
}

func TestAnAmbiguousRateIsRefusedWhenTheOtherRatesMixNotations(t *testing.T) {
	for _, rate := range []string{"1,250", "1.250"} {
		file, err := imports.ParseFile([]byte("Code;Rate\nE1;"+rate+"\nE2;0,15\nE3;0.15\n"), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “"+rate+"” could mean")
	}
}
