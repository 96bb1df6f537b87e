"""Composes the email that carries an order's PDF."""

from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from uuid import UUID

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from curbline.messages.formatting import format_local_time, format_money, format_single_line
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.renderer import render_order_pdf

# The default policy emits 8-bit bodies, which not every SMTP server accepts.
BODY_POLICY = policy.SMTP.clone(cte_type="7bit")
# Folding at the default 78 columns drops the quotes around a long display name.
HEADER_POLICY = BODY_POLICY.clone(max_line_length=998)

_templates = Environment(
    loader=PackageLoader("curbline.messages"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    finalize=format_single_line,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_order_email(message_id: UUID, document: OrderDocument, recipient: str) -> EmailMessage:
    """Return the email with its PDF attached. This blocks while the PDF renders."""
    company = document.company
    email = EmailMessage(BODY_POLICY)
    email.set_content(_render_body("order_email.txt", document))
    email.add_alternative(_render_body("order_email.html", document), subtype="html")
    email.add_attachment(
        render_order_pdf(document),
        maintype="application",
        subtype="pdf",
        filename=document.filename,
    )

    email.policy = HEADER_POLICY
    sender = _build_address(company.name, company.email)
    email["From"] = sender
    email["To"] = _build_address(document.customer_name, recipient)
    email["Subject"] = _format_header(f"Your order #{document.order_number} from {company.name}")
    email["Date"] = document.created_at
    # Every attempt has the same Message-ID, so that a mailbox can discard a duplicate.
    email["Message-ID"] = f"<{message_id}@{sender.domain}>"
    return email


def _render_body(template_name: str, document: OrderDocument) -> str:
    company = document.company
    outcome = document.outcome
    return _templates.get_template(template_name).render(
        company=company,
        customer_name=document.customer_name,
        order_number=document.order_number,
        total=format_money(document.total, company.currency),
        delivered_at=(
            format_local_time(outcome.at, company.time_zone)
            if outcome and outcome.is_delivered
            else None
        ),
    )


def _build_address(display_name: str, email_address: str) -> Address:
    address = validate_email(email_address, check_deliverability=False)
    # A Unicode domain would need SMTPUTF8, which many mail servers lack.
    return Address(_format_header(display_name), address.local_part, address.ascii_domain)


def _format_header(text: str) -> str:
    # "=?" would start an RFC 2047 encoded word, which can decode to a line break.
    return format_single_line(text).replace("=?", "= ?")
