-- The number that the card had after the change. A later replacement does not alter it.
alter table staff_change_member add card_number text;

update staff_change_member set card_number = card.number
from card where card.member_id = staff_change_member.member_id;

alter table staff_change_member alter card_number set not null;
