package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/support"
)

var messages = []struct {
	age                time.Duration
	customerName       string
	isReply            bool
	packageDescription string
	text               string
}{
	{27 * time.Hour, keisha, false, "Barrel of groceries", "Good morning. When does my barrel get to Jamaica?"},
	{26 * time.Hour, keisha, true, "", "Morning, Keisha! It has sailed, and we expect it in Kingston in about five days."},
	{5 * time.Hour, keisha, false, "", "Thanks! Can my brother collect it for me?"},
	{4 * time.Hour, keisha, true, "", "Yes. He just needs his ID and a picture of your pickup pass."},
	{3 * day, omar, false, "", "Do you ship car batteries?"},
	{70 * time.Hour, omar, true, "", "By sea only. Use your Florida sea address for it."},
	{40 * time.Minute, tanya, false, "Car seat", "Sorry I missed the driver yesterday. Can they come again?"},
	{12 * time.Minute, marcia, false, "Linen fabric, 60 yards", "The supplier is sending a new invoice today."},
}

func (s *seeder) scheduleMessages() {
	for _, message := range messages {
		s.schedule(message.age, func() {
			customer := s.customerByName[message.customerName]
			sender := lo.Ternary(message.isReply, s.clerk, customer)
			input := support.MessageInput{ClientID: uuid.New(), Text: message.text, PackageID: s.packageIDByDescription[message.packageDescription]}
			lo.Must0(s.Support.MarkRead(s.ctx, sender, customer.ID))
			lo.Must(s.Support.SendMessage(s.ctx, sender, customer.ID, input, nil))
		})
	}
}
