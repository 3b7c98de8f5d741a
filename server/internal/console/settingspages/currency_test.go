package settingspages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/testserver"
)

func TestTheCurrencyFieldSaysWhatAChangeDoesToUnexportedExpenses(t *testing.T) {
	page := testserver.StartConsole(t).GetPage(t, settingsPath)

	assert.Equal(t, []string{
		"Export all expenses before you change it. " +
			"Nothing is converted: unexported expenses, drafts and rates keep their figures and take the new currency.",
	}, page.ListTexts(t, "#currency-note"))
}
