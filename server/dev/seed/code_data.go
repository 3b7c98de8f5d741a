package seed

// Every company, person and matter in this package is fictional.

const (
	alderNumber        = "10234"
	closedClientNumber = "11874"
	internalNumber     = "90000"
)

var clientNamesByNumber = map[string]string{
	alderNumber:        "Alder Logistics",
	"10251":            "Brightwell Labs",
	"10288":            "Corvid Systems",
	"10305":            "Müller Präzision GmbH",
	"10342":            "O’Brien Construction",
	"10379":            "Dunmore Foods",
	"10416":            "Eastgate Property Trust",
	"10453":            "Fernhill Medical Group",
	"10490":            "Glenrock Minerals",
	"10527":            "Halcyon Marine Insurance",
	"10564":            "Ironbridge Rail Services",
	"10601":            "Juniper & Vale Hotels",
	"10638":            "Kestrel Point Aviation",
	"10675":            "Larkspur Textiles",
	"10712":            "Marlowe Street Capital",
	"10749":            "Nørgaard Wind A/S",
	"10786":            "Oakhaven Senior Living",
	"10823":            "Pemberton Quay Publishing",
	"10860":            "Quillon Data",
	"10897":            "Redfern Orchards",
	"10934":            "Saltmarsh Brewing Co.",
	"10971":            "Thornbury Water Authority",
	"11008":            "Umber Ridge Solar",
	"11045":            "Verity Lane Pharmacies",
	"11082":            "Westmere College",
	"11119":            "Yarrow Biosciences",
	"11156":            "Zephyr Cove Shipping",
	"11193":            "Ashcombe Motor Group",
	"11230":            "Beaumont Frères SA",
	"11267":            "Cinderford Glassworks",
	"11304":            "Delacroix-Hart Studios",
	"11341":            "Elmstead Mutual Bank",
	"11378":            "Foxglove Cosmetics",
	"11415":            "Greywater Dredging",
	"11452":            "Hollis & Tate Engineering",
	"11489":            "Ibáñez Agrícola SL",
	"11526":            "Kowalczyk Freight",
	"11563":            "Linden Row Housing Association",
	closedClientNumber: "Tidewell Paper Mills",
	internalNumber:     "Firm Internal",
}

// Full numbers of the matters that the demo entries and preferences use.
const (
	harbourLease        = "10234-0017"
	depotLease          = "10234-0021"
	fleetLease          = "10234-0024"
	seriesB             = "10251-0012"
	patentAppeal        = "10288-0009"
	supplyArbitration   = "10305-0011"
	delayClaim          = "10342-0008"
	businessDevelopment = "90000-0001"
)

var namedMatters = map[string]string{
	harbourLease:        "Harbour Lease Dispute",
	depotLease:          "Depot Lease Renewal",
	fleetLease:          "Fleet Lease Financing",
	"10234-0027":        "Leasehold Survey, North Yard",
	"10234-0030":        "Rail Siding Ground Lease",
	"10234-0033":        "Warehouse Lease Assignment",
	seriesB:             "Series B Financing",
	patentAppeal:        "Patent Appeal",
	supplyArbitration:   "Zürich Supply Arbitration",
	delayClaim:          "Bridge Delay Claim",
	businessDevelopment: "Business Development",
	"90000-0002":        "Training and Education",
	"90000-0003":        "Pro Bono Housing Clinic",
	"90000-0004":        "Recruiting",
}

var allowedTaskCodesByMatter = map[string][]string{
	patentAppeal: {"L120", "L510", "L520", "L530"},
	delayClaim:   {"L110", "L120", "L130", "L160", "L210"},
}

// matterTopics are assigned to the clients round-robin. The count is prime, so that the sets differ.
var matterTopics = []string{
	"General Advice", "Trademark Opposition", "Wrongful Dismissal Claim", "Supplier Contract Review",
	"Data Breach Response", "Credit Facility Refinancing", "Shareholder Dispute", "Product Liability Defence",
	"Head Office Purchase", "Tax Assessment Objection", "Distribution Agreement", "Environmental Permit",
	"Insurance Coverage Dispute", "Pension Plan Restructuring", "Joint Venture Formation", "Debt Recovery",
	"Competition Inquiry", "Software Licensing", "Workplace Safety Investigation", "Zoning Application",
	"Trade Secrets Injunction", "Subsidiary Sale", "Customs Classification",
}
