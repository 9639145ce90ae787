<?xml version="1.0" encoding="utf-8"?>
<!--
    Nothing is copied to another device: the session token cannot be decrypted there, and a restored
    write queue would send old writes. From Android 12, allowBackup does not cover device transfers.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
