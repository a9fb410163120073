<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <!-- Another device cannot decrypt the session token. -->
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <!-- Android skips the whole backup, notebook included, when it exceeds 25 MB. -->
    <exclude domain="file" path="photos" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
