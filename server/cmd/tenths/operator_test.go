package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/database"
	"tenths/server/internal/firms"
	"tenths/server/internal/testdb"
	"tenths/server/internal/users"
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

func loadFirm(t *testing.T, db *gorm.DB) firms.Firm {
	t.Helper()
	firm, err := firms.GetFirm(t.Context(), db, "northgate")
	require.NoError(t, err)
	return firm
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

func TestCreateFirmStoresItsTimeZoneAndCurrency(t *testing.T) {
	db := configureDatabase(t)

	_, err := runCommand(t, createFirmLine+"helen@northgate.example --time-zone Europe/London --currency gbp")

	require.NoError(t, err)
	firm := loadFirm(t, db)
	assert.Equal(t, "Europe/London", firm.TimeZone)
	assert.Equal(t, "GBP", firm.Currency)
}

func TestACommandRefusesADatabaseWithAPendingMigration(t *testing.T) {
	require.NoError(t, configureDatabase(t).Exec("UPDATE schema_migrations SET version = version - 1").Error)

	_, err := runCommand(t, "reset-sync")

	assert.ErrorContains(t, err, "run `tenths migrate`")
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
	assert.False(t, loadFirm(t, db).LicenceActive)
}

func TestSetLicenceRenewsALapsedLicence(t *testing.T) {
	db := configureFirm(t)
	require.NoError(t, db.Exec("UPDATE firms SET licence_active = false").Error)

	_, err := runCommand(t, "set-licence --firm northgate active")

	require.NoError(t, err)
	assert.True(t, loadFirm(t, db).LicenceActive)
}

func TestResetSyncReplacesTheSyncEpoch(t *testing.T) {
	db := configureFirm(t)
	previousEpoch := loadFirm(t, db).SyncEpoch

	_, err := runCommand(t, "reset-sync")

	require.NoError(t, err)
	assert.NotEqual(t, previousEpoch, loadFirm(t, db).SyncEpoch)
}

func TestImportCodesPrintsItsCounts(t *testing.T) {
	configureFirm(t)

	output, err := runCommand(t, "import-codes --firm northgate --code-type clients", writeFile(t, "Number,Name\n007,Birch\n"))

	require.NoError(t, err)
	assert.Equal(t, "Imported clients: 1 added, 0 updated, 0 unchanged.\n", output)
}

func TestADryRunPrintsEachRow(t *testing.T) {
	configureFirm(t)

	output, err := runCommand(t, "import-codes --firm northgate --code-type clients --dry-run", writeFile(t, "Number,Name,Status\n007,B & Q,Closed\n"))

	require.NoError(t, err)
	assert.Equal(t, `{"number":"007","name":"B & Q","open":false}`+"\n", output)
}

func TestADryRunWritesNothing(t *testing.T) {
	db := configureFirm(t)
	expectedRows := testdb.DumpRows(t, db)

	_, err := runCommand(t, "import-codes --firm northgate --code-type clients --dry-run", writeFile(t, "Number,Name\n007,Birch\n"))

	require.NoError(t, err)
	assert.Equal(t, expectedRows, testdb.DumpRows(t, db))
}

func TestImportCodesFailsWithTheRowAndTheCause(t *testing.T) {
	configureFirm(t)

	_, err := runCommand(t, "import-codes --firm northgate --code-type tasks", writeFile(t, "Code,Description\nL1,A\nL1,B\n"))

	assert.EqualError(t, err, "nothing was imported\nRow 3: Duplicate code: L1 is also on row 2.")
}

func TestImportCodesRefusesARateInAForeignCurrency(t *testing.T) {
	configureFirm(t)

	_, err := runCommand(t, "import-codes --firm northgate --code-type expense-codes", writeFile(t, "Code,Description,Rate\nE1,Courier,€12\n"))

	assert.ErrorContains(t, err, "Convert it to USD")
}

func TestImportCodesRefusesAnUnknownCodeType(t *testing.T) {
	configureFirm(t)

	_, err := runCommand(t, "import-codes --firm northgate --code-type matter", writeFile(t, "Code,Name\n1,Appeal\n"))

	assert.ErrorContains(t, err, `--code-type is "matter"`)
}

func TestImportCodesCountsTheClientsOfAMattersFile(t *testing.T) {
	configureFirm(t)
	path := writeFile(t, "Client Number,Client Name,Matter Number,Matter Name\n1,Birch,1,Appeal\n")

	output, err := runCommand(t, "import-codes --firm northgate --code-type matters", path)

	require.NoError(t, err)
	assert.Contains(t, output, "clients: 1 added, 0 renamed")
}

func TestMigratePreparesAnEmptyDatabase(t *testing.T) {
	db := configureDatabase(t)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE").Error)
	require.NoError(t, db.Exec("CREATE SCHEMA public").Error)

	_, err := runCommand(t, "migrate")

	require.NoError(t, err)
	assert.NoError(t, database.CheckSchema(t.Context(), db))
}

func TestCreateFirmCreatesALicensedFirm(t *testing.T) {
	assert.True(t, loadFirm(t, configureFirm(t)).LicenceActive)
}

func TestCreateFirmCreatesAnAdministrator(t *testing.T) {
	user, err := users.GetUserByEmail(t.Context(), configureFirm(t), "northgate", "helen@northgate.example")

	require.NoError(t, err)
	assert.Equal(t, users.RoleAdministrator, user.Role)
}

func TestIssuePasswordLinkIsRefusedWhilePasswordsAreOff(t *testing.T) {
	require.NoError(t, configureFirm(t).Exec("UPDATE firms SET sso_enabled = true, passwords_disabled = true").Error)

	_, err := runCommand(t, "issue-password-link --firm northgate --email helen@northgate.example")

	assert.ErrorContains(t, err, "run `tenths remove-sso --firm northgate`")
}
