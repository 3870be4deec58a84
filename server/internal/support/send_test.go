package support_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/support"
)

func listMessages(customer *apptest.Client) []support.Message {
	return apptest.ListAllPages[support.Message](customer, apptest.BuildThreadPath(customer, "/messages"))
}

func TestMessageIsStoredWithItsSenderAndLineBreaks(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.SendMessage(customer, apptest.Fields{"text": " Good morning 🙂\nWhere is my barrel? "}).RequireSuccess()

	message := listMessages(customer)[0]
	assert.Equal(t, "Good morning 🙂\nWhere is my barrel?", message.Text)
	assert.Equal(t, account.RoleCustomer, message.FromRole)
}

func TestAdminRepliesAsStaff(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Admin.SendMessage(customer).RequireSuccess()

	assert.Equal(t, account.RoleStaff, listMessages(customer)[0].FromRole)
}

func TestMessagesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	question := apptest.Decode[support.Message](customer.SendMessage(customer))
	reply := apptest.Decode[support.Message](server.Staff.SendMessage(customer))

	assert.Equal(t, []support.Message{reply, question}, listMessages(customer))
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := customer.SendMessage(customer, apptest.Fields{"text": " \n"}).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Contains(t, refusal.Fields, "text")
}

func TestOnlyAReplyNotifiesTheCustomer(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.SendMessage(customer).RequireSuccess()
	server.Staff.SendMessage(customer, apptest.Fields{"text": "It sails on Friday."}).RequireSuccess()

	notifications := customer.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "It sails on Friday.", notifications[0].Body)
}

func TestLongReplyIsShortenedByCharactersInItsNotification(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Staff.SendMessage(customer, apptest.Fields{"text": strings.Repeat("箱", 4000)}).RequireSuccess()

	assert.Equal(t, strings.Repeat("箱", 200), customer.ListNotifications()[0].Body)
}

func TestRetryAnswersWithTheFirstMessage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	fields := apptest.Fields{"clientId": uuid.New()}
	first := apptest.Decode[support.Message](customer.SendMessage(customer, fields))

	retried := apptest.Decode[support.Message](customer.SendMessage(customer, fields))

	assert.Equal(t, first, retried)
	assert.Len(t, listMessages(customer), 1)
}

func TestSimultaneousRetriesTakeEffectOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	fields := apptest.Fields{"clientId": uuid.New(), "file": apptest.PDF}

	countByStatus := apptest.SendConcurrently(10, func(int) apptest.Response { return server.Staff.SendMessage(customer, fields) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, countByStatus)
	assert.Equal(t, 1, getThread(customer).UnreadByUser)
	assert.Len(t, customer.ListNotifications(), 1)
	assert.Len(t, lo.Must(os.ReadDir(server.Config.UploadDirectory)), 1)
}

func TestAttachmentNeedsNoTextAndIsTypedByItsBytes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	message := apptest.Decode[support.Message](customer.SendMessage(customer, apptest.Fields{"text": "", "file": apptest.JPEG}))

	assert.Equal(t, "image/jpeg", message.AttachmentMimeType)
	assert.Equal(t, apptest.JPEG, server.Staff.Get(*message.AttachmentURL).Body)
}

func TestUnsupportedAttachmentStoresNoMessage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.SendMessage(customer, apptest.Fields{"file": []byte("<html>")}).RequireRefusal(http.StatusUnsupportedMediaType)

	assert.Empty(t, listMessages(customer))
}

func TestMessageAboutAPackageNamesIt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg := customer.CreatePreAlert()

	customer.SendMessage(customer, apptest.Fields{"packageId": pkg.ID}).RequireSuccess()

	message := listMessages(customer)[0]
	assert.Equal(t, &pkg.ID, message.PackageID)
	assert.Equal(t, pkg.Description, message.PackageLabel)
}

func TestMessageOutlivesThePreAlertThatItIsAbout(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg := customer.CreatePreAlert()
	customer.SendMessage(customer, apptest.Fields{"packageId": pkg.ID}).RequireSuccess()

	customer.Delete("/pre-alerts/" + pkg.ID.String()).RequireSuccess()

	assert.Equal(t, pkg.Description, listMessages(customer)[0].PackageLabel)
}

func TestMessageAboutAnotherCustomersPackageIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg := server.RegisterCustomer().CreatePreAlert()

	customer.SendMessage(customer, apptest.Fields{"packageId": pkg.ID}).RequireRefusal(http.StatusNotFound)
	server.Staff.SendMessage(customer, apptest.Fields{"packageId": pkg.ID}).RequireRefusal(http.StatusNotFound)
}
