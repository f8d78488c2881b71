from typing import Any

import orjson
from flask.json.provider import JSONProvider


class OrjsonProvider(JSONProvider):
    """Serialises NumPy geometry directly, and rejects NaN and Infinity on input."""

    def dumps(self, obj: object, **kwargs: Any) -> str:
        indent_option = orjson.OPT_INDENT_2 if kwargs.get("indent") else 0
        return orjson.dumps(obj, option=orjson.OPT_SERIALIZE_NUMPY | indent_option).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> object:
        return orjson.loads(s)
