package codes

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"tenths/server/internal/rules"
)

// clientPlan holds the clients that a batch of matters refers to, creates or renames.
// It is empty for a batch of another type.
type clientPlan struct {
	storedByNumber   map[string]*Code
	numberByID       map[string]string
	created, renamed []*Code
}

func loadClientPlan(db *gorm.DB, firmID string, clientNumbers []string) (clientPlan, error) {
	clients, err := loadCodes(db, firmID, TypeClients, clientNumbers)
	p := clientPlan{storedByNumber: map[string]*Code{}, numberByID: map[string]string{}}
	for _, client := range clients {
		p.storedByNumber[client.Number] = client
		p.numberByID[client.ID] = client.Number
	}
	return p, err
}

// addMatters plans the client of each matter. Any one of a new client's rows can supply its name.
func (p *clientPlan) addMatters(inputs []*Input) InputErrors {
	var inputErrors InputErrors
	namingInputByNumber := map[string]*Input{}
	for _, input := range inputs {
		if input.ClientName != "" && namingInputByNumber[input.ClientNumber] == nil {
			namingInputByNumber[input.ClientNumber] = input
			inputErrors.Add(input.RowNumber, FieldClientName,
				rules.DescribeTextViolation(TypeClients.GetNouns().Name, input.ClientName, maxNameLength))
			p.setName(input.ClientNumber, input.ClientName)
		}
	}
	for _, input := range inputs {
		namingInput := namingInputByNumber[input.ClientNumber]
		if namingInput == nil && p.storedByNumber[input.ClientNumber] == nil {
			inputErrors.Add(input.RowNumber, FieldClientNumber,
				fmt.Sprintf("Unknown client: the firm has no client %s. Add the client first.", input.ClientNumber))
		} else if input.ClientName != "" && input.ClientName != namingInput.ClientName {
			inputErrors.Add(input.RowNumber, FieldClientName,
				fmt.Sprintf("Client %s has a different name on row %d. Use one name for it.", input.ClientNumber, namingInput.RowNumber))
		}
	}
	return inputErrors
}

func (p *clientPlan) setName(number, name string) {
	if stored := p.storedByNumber[number]; stored == nil {
		p.created = append(p.created, &Code{Number: number, Name: name, IsOpen: true})
	} else if stored.Name != name {
		p.renamed = append(p.renamed, &Code{Number: number, Name: name, IsOpen: stored.IsOpen})
	}
}

// writeChanges stores the created and renamed clients, and returns the id of each client by number.
func (p *clientPlan) writeChanges(writer *Writer) (map[string]string, error) {
	if err := writer.writeCodes(TypeClients, slices.Concat(p.created, p.renamed)); err != nil {
		return nil, err
	}
	if len(p.created) > 0 {
		return LoadIDs[Client](writer.tx, writer.record.FirmID, "number")
	}
	idByNumber := make(map[string]string, len(p.numberByID))
	for id, number := range p.numberByID {
		idByNumber[number] = id
	}
	return idByNumber, nil
}
