def test_pull_is_not_cacheable(device):
    assert device.send_request("GET", "/sync").headers["Cache-Control"] == "no-store"


def test_photo_is_not_cacheable(device):
    assert device.download_photo(device.add_photo()).headers["Cache-Control"] == "no-store"


def test_missing_photo_file_is_not_cacheable(device):
    assert device.download_photo(device.add_photo_row()).headers["Cache-Control"] == "no-store"
