package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/firms"
	"tenths/server/internal/testdb"
)

const createFirmLine = "create-firm --id NorthGate --name Northgate --admin-name Helen --admin-email "

func configureDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	databaseURL := testdb.Create(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("PUBLIC_URL", "https://tenths.example/")
	return testdb.Connect(t, databaseURL)
}

func configureFirm(t *testing.T) *gorm.DB {
	t.Helper()
	db := configureDatabase(t)
	_, err := runCommand(t, createFirmLine+"helen@northgate.example")
	require.NoError(t, err)
	return db
}

func runCommand(t *testing.T, commandLine string, extraArguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(append(strings.Fields(commandLine), extraArguments...))
	command.SetOut(&output)
	command.SilenceErrors = true
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func writeFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "codes.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestCreateFirmPrintsASetPasswordLink(t *testing.T) {
	configureDatabase(t)

	output, err := runCommand(t, createFirmLine+"helen@northgate.example")

	require.NoError(t, err)
	assert.Regexp(t, `\nhttps://tenths.example/auth/set-password\?token=\w{26}\n$`, output)
}

func TestCreateFirmWithAnInvalidAdministratorCreatesNothing(t *testing.T) {
	db := configureDatabase(t)
	expectedRows := testdb.DumpRows(t, db)

	_, err := runCommand(t, createFirmLine+"helen")

	assert.EqualError(t, err, "email: Enter an address such as name@firm.com.")
	assert.Equal(t, expectedRows, testdb.DumpRows(t, db))
}

func TestIssuePasswordLinkPrintsALinkForAnExistingUser(t *testing.T) {
	configureFirm(t)

	output, err := runCommand(t, "issue-password-link --firm northgate --email Helen@northgate.example")

	require.NoError(t, err)
	assert.Contains(t, output, "https://tenths.example/auth/set-password?token=")
}

func TestSetLicenceLapsesTheLicence(t *testing.T) {
	db := configureFirm(t)

	_, err := runCommand(t, "set-licence --firm northgate lapsed")

	require.NoError(t, err)
	firm, err := firms.GetFirm(t.Context(), db, "northgate")
	require.NoError(t, err)
	assert.False(t, firm.LicenceActive)
}

func TestImportCodesPrintsItsCounts(t *testing.T) {
	configureFirm(t)

	output, err := runCommand(t, "import-codes --firm northgate --code-type clients", writeFile(t, "Number,Name\n007,Birch\n"))

	require.NoError(t, err)
	assert.Equal(t, "Imported clients: 1 added, 0 updated, 0 unchanged.\n", output)
}

func TestADryRunPrintsEachRowAndWritesNothing(t *testing.T) {
	db := configureFirm(t)
	expectedRows := testdb.DumpRows(t, db)

	output, err := runCommand(t, "import-codes --firm northgate --code-type clients --dry-run", writeFile(t, "Number,Name,Status\n007,B & Q,Closed\n"))

	require.NoError(t, err)
	assert.Equal(t, `{"number":"007","name":"B & Q","open":false}`+"\n", output)
	assert.Equal(t, expectedRows, testdb.DumpRows(t, db))
}

func TestImportCodesFailsWithTheRowAndTheCause(t *testing.T) {
	configureFirm(t)

	_, err := runCommand(t, "import-codes --firm northgate --code-type tasks", writeFile(t, "Code,Description\nL1,A\nL1,B\n"))

	assert.EqualError(t, err, "nothing was imported\nRow 3: Duplicate code: L1 is also on row 2.")
}
