package seed

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/codes"
)

const (
	topicCountPerClient = 5
	// Every closedMatterInterval-th generated matter is closed.
	closedMatterInterval = 8
)

// codeIndex maps a firm's numbers and codes to ids, and full matter numbers to matters.
type codeIndex struct {
	clientIDs, taskIDs, activityCodeIDs, expenseCodeIDs map[string]string
	matters                                             map[string]codes.Matter
}

func loadCodeIndex(tx *gorm.DB, firmID string) (codeIndex, error) {
	clientIDs, clientErr := codes.LoadIDs[codes.Client](tx, firmID, "number")
	taskIDs, taskErr := codes.LoadIDs[codes.Task](tx, firmID, "code")
	activityCodeIDs, activityErr := codes.LoadIDs[codes.ActivityCode](tx, firmID, "code")
	expenseCodeIDs, expenseErr := codes.LoadIDs[codes.ExpenseCode](tx, firmID, "code")
	var matters []codes.Matter
	matterErr := tx.Find(&matters, "firm_id = ?", firmID).Error

	clientNumbers := map[string]string{}
	for number, id := range clientIDs {
		clientNumbers[id] = number
	}
	index := codeIndex{clientIDs, taskIDs, activityCodeIDs, expenseCodeIDs, map[string]codes.Matter{}}
	for _, matter := range matters {
		index.matters[clientNumbers[matter.ClientID]+"-"+matter.Number] = matter
	}
	return index, errors.Join(clientErr, taskErr, activityErr, expenseErr, matterErr)
}

func createCodes(tx *gorm.DB, firmID string) error {
	writer, err := codes.NewWriter(tx, firmID)
	if err != nil {
		return err
	}
	_, err = writer.UpsertExpenseCodes([]codes.ExpenseCode{
		{Code: "E101", Label: "Copying", IsOpen: true, RequiresQuantity: true, UnitRate: new(decimal.New(15, -2))},
		{Code: "E109", Label: "Local travel", IsOpen: true, RequiresQuantity: true, UnitRate: new(decimal.New(655, -3))},
	})
	if err != nil {
		return err
	}
	if _, err := writer.AddUTBMSCodes(); err != nil {
		return err
	}

	index, err := loadCodeIndex(tx, firmID)
	if err != nil {
		return err
	}
	if _, err := writer.UpsertClients(buildClients(index)); err != nil {
		return err
	}
	if index.clientIDs, err = codes.LoadIDs[codes.Client](tx, firmID, "number"); err != nil {
		return err
	}
	_, err = writer.UpsertMatters(append(buildNamedMatters(index), buildTopicMatters(index)...))
	return err
}

func buildClients(index codeIndex) []codes.Client {
	var clients []codes.Client
	for number, name := range clientNamesByNumber {
		client := codes.Client{Number: number, Name: name, IsOpen: number != closedClientNumber}
		if number == alderNumber {
			client.Guidelines = buildAlderGuidelines(index)
		}
		clients = append(clients, client)
	}
	return clients
}

func buildAlderGuidelines(index codeIndex) *api.ClientGuidelines {
	return &api.ClientGuidelines{
		TaskRequired:             true,
		ActivityRequired:         true,
		MinNarrativeLength:       15,
		ForbiddenPhrases:         []string{"attention to", "miscellaneous", "file review"},
		ProhibitedExpenseCodeIDs: []string{index.expenseCodeIDs["E103"], index.expenseCodeIDs["E106"]},
		UnitRateCaps:             map[string]string{index.expenseCodeIDs["E101"]: "0.10"},
		ReceiptRequiredAbove:     new("75.00"),
		EnabledWarnings: []api.WarningType{
			api.WarningTypeBlockBilling, api.WarningTypeTravelCombined, api.WarningTypeMissingSubject,
			api.WarningTypeVagueWording, api.WarningTypeClericalWork, api.WarningTypeLikelyDuplicate,
		},
	}
}

func buildNamedMatters(index codeIndex) []codes.Matter {
	var matters []codes.Matter
	for fullNumber, name := range namedMatters {
		clientNumber, number, _ := strings.Cut(fullNumber, "-")
		matter := codes.Matter{
			ClientID: index.clientIDs[clientNumber], Number: number, Name: name,
			IsOpen: true, IsBillable: clientNumber != internalNumber,
		}
		for _, taskCode := range allowedTaskCodesByMatter[fullNumber] {
			matter.AllowedTaskIDs = append(matter.AllowedTaskIDs, index.taskIDs[taskCode])
		}
		matters = append(matters, matter)
	}
	return matters
}

func buildTopicMatters(index codeIndex) []codes.Matter {
	var matters []codes.Matter
	for _, clientNumber := range slices.Sorted(maps.Keys(clientNamesByNumber)) {
		if clientNumber == internalNumber {
			continue
		}
		for topicIndex := range topicCountPerClient {
			matters = append(matters, codes.Matter{
				ClientID:   index.clientIDs[clientNumber],
				Number:     fmt.Sprintf("%04d", topicIndex+1),
				Name:       matterTopics[len(matters)%len(matterTopics)],
				IsOpen:     clientNumber != closedClientNumber && len(matters)%closedMatterInterval != 1,
				IsBillable: true,
			})
		}
	}
	return matters
}
