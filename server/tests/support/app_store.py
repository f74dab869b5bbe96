"""A generated certificate chain with the shape of the App Store's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


class CertificateChain:
    def __init__(
        self,
        leaf_oid=LEAF_OID,
        intermediate_oid=INTERMEDIATE_OID,
        is_intermediate_ca=True,
        lifetime=timedelta(days=1000),
    ):
        self._lifetime = lifetime
        self._keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("root", "intermediate", "leaf")
        }
        self.root = self._issue_certificate("root", "root", True)
        self.intermediate = self._issue_certificate(
            "intermediate", "root", is_intermediate_ca, intermediate_oid
        )
        self.leaf = self._issue_certificate("leaf", "intermediate", False, leaf_oid)

    def sign_payload(self, payload):
        certificates = [self.leaf, self.intermediate, self.root]
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in certificates]
        signed_date = convert_to_milliseconds(datetime.now(UTC))
        claims = {"signedDate": signed_date, **payload}
        key = jwt.Key.load(self._keys["leaf"], "ES256")
        return jwt.encode(claims, key, "ES256", headers={"x5c": x5c})

    def _issue_certificate(self, subject, issuer, is_ca, oid=None):
        valid_from = datetime.now(UTC) - timedelta(days=10)
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(self._keys[subject].public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(valid_from)
            .not_valid_after(valid_from + self._lifetime)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        )
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(self._keys[issuer], hashes.SHA256())
