<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. See data_extraction_rules.xml for the reasons. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
  <exclude domain="file" path="photos" />
</full-backup-content>
